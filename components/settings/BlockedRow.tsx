import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ProfileRow } from '@/components/people/ProfileRow';
import { Button } from '@/components/ui/Button';
import { MenuCard } from '@/components/ui/MenuCard';
import { useAccount } from '@/hooks/account/useAccount';
import { unblock } from '@/lib/api/blocks';
import { attempt } from '@/lib/failures';

export const BlockedRow = memo(function BlockedRow({
  blockedId,
}: {
  blockedId: string;
}): ReactElement {
  const { t } = useTranslation();
  const { user } = useAccount();
  return (
    <MenuCard>
      <ProfileRow userId={blockedId} fallback={t('settings.blocked.unseen')} />
      <Button
        compact
        variant="quiet"
        label={t('people.unblock')}
        onPress={() => attempt(() => unblock(user.id, blockedId))}
      />
    </MenuCard>
  );
});
