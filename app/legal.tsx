import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Clause } from '@/components/legal/Clause';
import { CommunityRules } from '@/components/onboarding/CommunityRules';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { operatorClause, privacyClauses, ruleClauses } from '@/domain/i18n/legal';
import { goBack } from '@/lib/navigation';
import { services } from '@/lib/services';

/** Open before signing up too, so it lies outside both route groups. */
export default function LegalScreen(): ReactElement {
  const { t } = useTranslation();
  const { operator } = services();
  return (
    <Screen title={t('legal.title')} onBack={goBack}>
      <ScrollBody tabIndex={0}>
        <Clause {...operatorClause(t, operator)} />
        <SectionTitle>{t('legal.rules')}</SectionTitle>
        <CommunityRules />
        {ruleClauses(t, operator).map((clause) => (
          <Clause key={clause.title} {...clause} />
        ))}
        <SectionTitle>{t('legal.privacy')}</SectionTitle>
        {privacyClauses(t, operator).map((clause) => (
          <Clause key={clause.title} {...clause} />
        ))}
      </ScrollBody>
    </Screen>
  );
}
