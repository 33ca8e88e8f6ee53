import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LegalRow } from '@/components/legal/LegalRow';
import { CommunityRules } from '@/components/onboarding/CommunityRules';
import { Step } from '@/components/onboarding/Step';
import { MenuCard } from '@/components/ui/MenuCard';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useAction } from '@/hooks/actions/useAction';
import { replyWithProvenCode } from '@/lib/session/onboarding';
import { useSignUp } from '@/lib/stores/signUp';

export default function RulesScreen(): ReactElement {
  const { t } = useTranslation();
  const { directoryOptOut, invitation, provenCode } = useSignUp();
  const signUp = useAction(() => replyWithProvenCode());
  const accept = {
    label: t('onboarding.rules.accept'),
    onPress: provenCode ? signUp.run : () => router.navigate('/phone'),
    busy: signUp.busy,
  };
  return (
    <Step name="rules" action={accept}>
      <CommunityRules />
      <MenuCard>
        {!invitation?.asGuest && (
          <SwitchRow
            label={t('onboarding.rules.directory')}
            hint={t('onboarding.rules.directoryHint')}
            value={!directoryOptOut}
            onChange={(isListed) => useSignUp.setState({ directoryOptOut: !isListed })}
          />
        )}
        <LegalRow />
      </MenuCard>
    </Step>
  );
}
