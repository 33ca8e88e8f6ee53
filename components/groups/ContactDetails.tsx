import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Decoration } from '@/components/ui/Decoration';
import { Icon } from '@/components/ui/Icon';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import type { IconName } from '@/constants/ui';
import {
  CONTACT_FIELDS,
  onlyLinkIn,
  type ContactDetails as Details,
  type ContactField,
} from '@/domain/groups/contactDetails';
import { openWebsite } from '@/lib/navigation';

const ICONS: Record<ContactField, IconName> = {
  openingHours: 'time-outline',
  address: 'location-outline',
  phone: 'call-outline',
  email: 'mail-outline',
};

export function ContactDetails(details: Details): ReactElement {
  return (
    <View>
      {CONTACT_FIELDS.map((field) => {
        const text = details[field];
        return text ? <Detail key={field} field={field} text={text} /> : null;
      })}
    </View>
  );
}

function Detail({ field, text }: { field: ContactField; text: string }): ReactElement {
  const { t } = useTranslation();
  const label = `${t(`groupAdmin.form.${field}`)}, ${text}`;
  const href = field === 'phone' || field === 'email' ? onlyLinkIn(text) : undefined;
  const content = (
    <>
      <Decoration>
        <Icon name={ICONS[field]} size={20} tone={href ? 'primary' : 'quiet'} />
      </Decoration>
      <Text tone={href ? 'primary' : undefined} bold={!!href} selectable={!href}>
        {text}
      </Text>
    </>
  );
  return href ? (
    <Tappable role="link" label={label} onPress={() => openWebsite(href)} style={styles.row}>
      {content}
    </Tappable>
  ) : (
    <View accessible role="group" aria-label={label} style={styles.row}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: spacing.xs },
});
