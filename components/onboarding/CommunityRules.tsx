import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Points } from '@/components/ui/Points';
import { Text } from '@/components/ui/Text';

export function CommunityRules(): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Points
        points={[
          { icon: 'person-outline', tone: 'primary', text: t('onboarding.rules.honest') },
          { icon: 'heart-outline', tone: 'pink', text: t('onboarding.rules.kind') },
          { icon: 'lock-closed-outline', tone: 'info', text: t('onboarding.rules.private') },
          { icon: 'home-outline', tone: 'teal', text: t('onboarding.rules.local') },
        ]}
      />
      <Text>{t('legal.noTolerance')}</Text>
    </>
  );
}
