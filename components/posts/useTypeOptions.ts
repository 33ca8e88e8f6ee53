import { useTranslation } from 'react-i18next';

import type { Option } from '@/components/ui/choice';
import { typesIn, type PostType, type Section } from '@/domain/posts/post';

import { POST_LOOKS } from './looks';

export function useTypeOptions(section: Section): Option<PostType>[] {
  const { t } = useTranslation();
  return typesIn(section).map((type) => ({
    value: type,
    label: t(`posts.types.${type}`),
    icon: POST_LOOKS[type].icon,
  }));
}
