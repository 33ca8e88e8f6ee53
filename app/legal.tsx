import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Clause } from '@/components/legal/Clause';
import { CommunityRules } from '@/components/onboarding/CommunityRules';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { goBack } from '@/lib/navigation';
import { operator } from '@/lib/settings';

const CLAUSES = ['held', 'seen', 'purpose', 'where', 'rights', 'after'] as const;

/** Open before signing up too, so it lies outside both route groups. */
export default function LegalScreen(): ReactElement {
  const { t } = useTranslation();
  const who = operator();
  return (
    <Screen title={t('legal.title')} onBack={goBack}>
      <ScrollBody tabIndex={0}>
        <Clause
          title={t('legal.operator')}
          text={who ? `${who.name}\n${who.contact}` : t('legal.noOperator')}
        />
        <SectionTitle>{t('legal.rules')}</SectionTitle>
        <CommunityRules />
        <SectionTitle>{t('legal.privacy')}</SectionTitle>
        {CLAUSES.map((name) => (
          <Clause key={name} title={t(`legal.${name}.title`)} text={t(`legal.${name}.text`)} />
        ))}
      </ScrollBody>
    </Screen>
  );
}
