import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Column } from '@/components/ui/Column';
import { Text } from '@/components/ui/Text';
import { useSignUp, type SignUpStep } from '@/lib/stores/signUp';

/** The heading of a screen of the sign-up, and the hint below it. */
export function Question({ name }: { name: SignUpStep | 'taken' | 'owner' }): ReactElement {
  const { t } = useTranslation();
  const unbrokenNumber = useSignUp(({ phone }) => phone.replaceAll(' ', '\u00a0'));
  return (
    <Column gap="sm">
      <Text role="heading" variant="title">
        {t(`onboarding.${name}.question`)}
      </Text>
      <Text tone="quiet">{t(`onboarding.${name}.hint`, { phone: unbrokenNumber })}</Text>
    </Column>
  );
}
