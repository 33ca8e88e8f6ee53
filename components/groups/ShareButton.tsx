import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/ui/IconButton';
import { groupLink } from '@/domain/groups/group';
import { appLinkPath } from '@/domain/website/addresses';
import { pageAddress, share } from '@/lib/share';

/** Unlike an invitation, this link lets nobody in. */
export function ShareButton({ groupId }: { groupId: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <IconButton
      icon="share-outline"
      label={t('pages.shareGroup')}
      onPress={() => share(pageAddress(appLinkPath, groupLink(groupId)))}
    />
  );
}
