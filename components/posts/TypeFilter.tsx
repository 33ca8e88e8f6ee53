import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Option } from '@/components/ui/choice';
import { FilterChips } from '@/components/ui/FilterChips';
import type { Section } from '@/domain/postBase/basePost';
import { hasOwnFilter, type PostType } from '@/domain/posts/post';
import { typeOptions } from './cards';

export type TypeChoice = PostType | 'all';

interface Props<Extra> extends PropsWithChildren {
  section: Section;
  /** Chips between "All" and the types. */
  extras?: Option<Extra>[];
  value: TypeChoice | NoInfer<Extra>;
  onChange: (choice: TypeChoice | NoInfer<Extra>) => void;
}

export function TypeFilter<Extra = never>({
  section,
  extras = [],
  ...chips
}: Props<Extra>): ReactElement {
  const { t } = useTranslation();
  const types = typeOptions(section).filter(({ value }) => hasOwnFilter(value));
  return (
    <FilterChips<TypeChoice | Extra>
      {...chips}
      label={t('posts.filter')}
      options={[{ value: 'all', label: t('posts.all'), icon: 'apps-outline' }, ...extras, ...types]}
    />
  );
}
