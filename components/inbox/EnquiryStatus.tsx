import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Banner } from '@/components/ui/Banner';
import { Column } from '@/components/ui/Column';
import { RadioChips } from '@/components/ui/RadioChips';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import type { Enquiry } from '@/domain/chat/enquiry';
import { mayInGroup } from '@/domain/groups/roles';
import { useAccount } from '@/hooks/account/useAccount';
import { useOptimisticValue } from '@/hooks/actions/useOptimisticValue';
import { setEnquiryState } from '@/lib/api/inbox';
import { handlingOf, stateOptions } from '@/lib/i18n/inbox';
import { STATE_LOOKS } from './looks';

interface Props {
  enquiry: Enquiry;
}

/** Where an enquiry stands and who answers it. Editors change its state here. */
export function EnquiryStatus({ enquiry }: Props): ReactElement | null {
  const { t } = useTranslation();
  const { user } = useAccount();
  const { state, groupId, messageCount } = enquiry;
  if (messageCount === 0) return null;
  return (
    <Column gap="xs" style={styles.status}>
      {mayInGroup(user, groupId, 'postAsGroup') ? (
        <StateChoice enquiry={enquiry} />
      ) : (
        <Banner
          {...STATE_LOOKS[state]}
          title={t(`inbox.states.${state}`)}
          hint={handlingOf(enquiry) ?? t('inbox.received')}
        />
      )}
    </Column>
  );
}

function StateChoice({ enquiry }: Props): ReactElement {
  const { t } = useTranslation();
  const [state, setState] = useOptimisticValue(`enquiry/${enquiry.id}`, enquiry.state, Object.is);
  return (
    <>
      <RadioChips
        grow
        wrap
        label={t('inbox.state')}
        options={stateOptions()}
        value={state}
        onChange={(chosen) => setState(chosen, () => setEnquiryState(enquiry.id, chosen))}
      />
      <Text variant="small" tone="quiet" centered>
        {handlingOf(enquiry) ?? t('inbox.unhandled')}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  status: { paddingHorizontal: spacing.md, paddingBottom: spacing.sm },
});
