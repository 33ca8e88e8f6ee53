import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SelectField } from '@/components/forms/SelectField';
import { ChoiceChips } from '@/components/ui/ChoiceChips';
import { SwitchRow } from '@/components/ui/SwitchRow';
import type { AgendaReport } from '@/domain/calendarImport/calls';
import { IMPORT_VISIBILITIES, MEMBERS_ONLY } from '@/domain/events/origin';
import { homeOfAuthor } from '@/domain/posts/addressing';
import { municipalityName } from '@/domain/regions';
import { useAccount } from '@/hooks/account/useAccount';

export type Choices = Pick<AgendaReport, 'calendarId' | 'readers'>;

interface Props {
  groupId: string;
  report: AgendaReport;
  onChange: (choices: Partial<Choices>) => void;
}

/** Which calendar the file is, and who sees its dates. */
export function ImportChoices({ groupId, report, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const { user, region } = useAccount();
  const { calendarId, newCalendarId, known, readers } = report;
  const isPublic = readers.visibility !== 'groups';
  const labels = {
    groups: t('composer.visibilities.groupInternal'),
    municipality: t('calendarImport.everyoneIn', {
      place: municipalityName(region, homeOfAuthor(user, groupId)),
    }),
    region: t('calendarImport.wholeRegion'),
  };
  const updates = known.map(({ id, firstTitle, dateCount }) => ({
    value: id,
    label: t('calendarImport.update', { title: firstTitle, count: dateCount }),
  }));

  return (
    <>
      {known.length > 0 && (
        <SelectField
          label={t('calendarImport.whichCalendar')}
          options={[...updates, { value: newCalendarId, label: t('calendarImport.newCalendar') }]}
          value={calendarId}
          onChange={(chosenId) => onChange({ calendarId: chosenId })}
        />
      )}
      <ChoiceChips
        label={t('calendarImport.readers')}
        hint={t('calendarImport.readersHint')}
        options={IMPORT_VISIBILITIES.map((value) => ({ value, label: labels[value] }))}
        value={readers.visibility}
        onChange={(visibility) =>
          onChange({
            calendarId,
            readers: visibility === 'groups' ? MEMBERS_ONLY : { ...readers, visibility },
          })
        }
      />
      {isPublic && (
        <SwitchRow
          label={t('calendarImport.onWebsite')}
          hint={t('composer.onWebsiteHint')}
          value={readers.onWebsite}
          onChange={(onWebsite) => onChange({ calendarId, readers: { ...readers, onWebsite } })}
        />
      )}
    </>
  );
}
