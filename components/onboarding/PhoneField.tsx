import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormText } from '@/components/forms/FormText';
import type { ServerForm } from '@/hooks/forms/useServerForm';

export function PhoneField({ form }: { form: ServerForm<{ phone: string }> }): ReactElement {
  const { t } = useTranslation();
  return (
    <FormText
      control={form.control}
      name="phone"
      label={t('onboarding.phone.label')}
      hint={t('onboarding.phone.example')}
      autoComplete="tel"
      inputMode="tel"
      autoFocus
      onSubmitEditing={form.submit}
    />
  );
}
