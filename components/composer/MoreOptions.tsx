import { useState, type ReactElement } from 'react';
import { get, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DocumentFields } from '@/components/documents/DocumentFields';
import { viewOf } from '@/components/posts/views';
import { Icon } from '@/components/ui/Icon';
import { MenuCard } from '@/components/ui/MenuCard';
import { RowTexts } from '@/components/ui/RowTexts';
import { useScrollIntoView } from '@/components/ui/ScrollBody';
import { Tappable } from '@/components/ui/Tappable';
import { spacing } from '@/constants/theme';
import { dotted } from '@/domain/dotted';
import type { PostForm } from '@/domain/posts/form';
import { useAccount } from '@/hooks/account/useAccount';
import type { Attachments } from '@/hooks/documents/useAttachments';
import type { ComposerPart } from '@/hooks/posts/useComposer';
import { COMMON_OPTIONS } from './commonOptions';

const EXAMPLES = 3;

interface Props extends ComposerPart {
  /** PDFs are offered with the options, but stay in view once there are any. */
  attachments: Attachments;
}

/** One row for all that a post can do without. Closed, it names what is set. */
export function MoreOptions({ control, attachments }: Props): ReactElement | null {
  const { t } = useTranslation();
  const account = useAccount();
  const form = useWatch({ control }) as PostForm;
  const { errors } = useFormState({ control });
  const [isOpen, setOpen] = useState(false);
  // The row is the form's last, so its fields would open out of sight.
  const section = useScrollIntoView(isOpen);
  const options = [...(viewOf(form.type).options ?? []), ...COMMON_OPTIONS].filter(
    (option) => option.isOffered?.(form, account) ?? true,
  );
  const hasError = options.some(({ paths }) => paths.some((path) => get(errors, path)));
  if (hasError && !isOpen) setOpen(true);
  const names = options.map((option) => option.name());
  if (attachments.isAvailable) names.push(t('documents.add'));
  const hasFiles = attachments.documents.length > 0 || attachments.problem !== '';
  if (names.length === 0 && !hasFiles) return null;

  const hint =
    dotted(...options.map((option) => option.summary(form, account))) ||
    t('composer.example', { title: names.slice(0, EXAMPLES).join(', ') });
  return (
    <View ref={section} style={styles.section}>
      <MenuCard>
        <Tappable
          label={t('composer.moreOptions')}
          details={hint}
          aria-expanded={isOpen}
          onPress={() => setOpen(!isOpen)}
          style={styles.row}
        >
          <Icon name="options-outline" tone="primary" />
          <RowTexts title={t('composer.moreOptions')} hint={isOpen ? undefined : hint} />
          <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} tone="quiet" />
        </Tappable>
      </MenuCard>
      {isOpen && options.map(({ paths, Fields }) => <Fields key={paths[0]} control={control} />)}
      {(isOpen || hasFiles) && <DocumentFields {...attachments} />}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 10 },
});
