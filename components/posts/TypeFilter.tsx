import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FilterChips } from '@/components/ui/FilterChips';
import type { Section } from '@/domain/postBase/basePost';
import { hasOwnFilter } from '@/domain/posts/definitions';
import type { PostType } from '@/domain/posts/post';
import { typeOptions } from './views';

export type TypeChoice = PostType | 'all';

interface Props extends PropsWithChildren {
  section: Section;
  value: TypeChoice;
  onChange: (type: TypeChoice) => void;
}

export function TypeFilter({ section, ...chips }: Props): ReactElement {
  const { t } = useTranslation();
  const types = typeOptions(section).filter(({ value }) => hasOwnFilter(value));
  return (
    <FilterChips<TypeChoice>
      {...chips}
      label={t('posts.filter')}
      options={[{ value: 'all', label: t('posts.all'), icon: 'apps-outline' }, ...types]}
    />
  );
}
