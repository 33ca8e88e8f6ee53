import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceChips } from '@/components/ui/ChoiceChips';
import { Column } from '@/components/ui/Column';
import { SwitchRow } from '@/components/ui/SwitchRow';
import type { Dependant } from '@/domain/accounts/user';
import { isInParty, withInParty, type Party } from '@/domain/events/answer';
import type { EventDetails } from '@/domain/events/event';
import { guestCountOptions } from '@/lib/i18n/answers';

interface Props {
  event: EventDetails;
  /** Of the person who answers, unless that is the reader. */
  name?: string;
  dependants: Pick<Dependant, 'id' | 'firstName'>[] | undefined;
  value: Party;
  onChange: (party: Party) => void;
}

/** Asks who comes, as far as there is a choice. */
export function PartyFields({
  event,
  name,
  dependants = [],
  value,
  onChange,
}: Props): ReactElement {
  const { t } = useTranslation();
  const family = [{ id: null, firstName: name ?? t('answers.me') }, ...dependants];
  const mostGuests = Math.max(event.maxExtraGuests, value.extraGuests);
  return (
    <>
      {dependants.length > 0 && (
        <Column>
          {family.map(({ id, firstName }) => (
            <SwitchRow
              key={id}
              label={firstName}
              value={isInParty(value, id)}
              onChange={(comes) => onChange(withInParty(value, id, comes))}
            />
          ))}
        </Column>
      )}
      {mostGuests > 0 && (
        <ChoiceChips
          label={t('answers.extraGuests')}
          options={guestCountOptions(mostGuests)}
          value={value.extraGuests}
          onChange={(extraGuests) => onChange({ ...value, extraGuests })}
        />
      )}
    </>
  );
}
