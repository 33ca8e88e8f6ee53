import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import type { PostDocument } from '@/domain/documents';
import { dotted } from '@/domain/dotted';
import { sizeText } from '@/domain/i18n/sizes';

interface Props extends Pick<ComponentProps<typeof ListRow>, 'trailing' | 'onPress'> {
  document: Omit<PostDocument, 'url'>;
}

export function DocumentRow({ document: { name, size }, ...row }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <ListRow
      {...row}
      leading={<IconTile icon="document-text-outline" tone="warm" />}
      title={name}
      subtitle={dotted('PDF', sizeText({ t }, size))}
    />
  );
}
