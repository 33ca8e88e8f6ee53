import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormText } from '@/components/forms/FormText';
import type { TextFieldProps } from '@/components/ui/TextField';
import { CONTACT_FIELDS, CONTACT_LIMITS, type ContactField } from '@/domain/groups/contactDetails';
import type { GroupForm } from '@/domain/groups/form';
import type { ServerForm } from '@/hooks/forms/useServerForm';

const INPUTS: Record<ContactField, Partial<TextFieldProps>> = {
  openingHours: { multiline: true },
  address: { multiline: true },
  phone: { inputMode: 'tel' },
  email: { inputMode: 'email', autoCapitalize: 'none', autoCorrect: false },
};

export function ContactFields({ control }: Pick<ServerForm<GroupForm>, 'control'>): ReactElement[] {
  const { t } = useTranslation();
  return CONTACT_FIELDS.map((field) => (
    <FormText
      {...INPUTS[field]}
      key={field}
      control={control}
      name={field}
      label={t(`groupAdmin.form.${field}`)}
      hint={field === 'openingHours' ? undefined : t('groupAdmin.form.contactHint')}
      limit={CONTACT_LIMITS[field]}
    />
  ));
}
