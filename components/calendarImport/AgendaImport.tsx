import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui/EmptyState';
import type { Group } from '@/domain/groups/group';
import { useFileImport } from '@/hooks/forms/useFileImport';
import { importCalendar } from '@/lib/api/calendarImport';
import { EditedDates } from './EditedDates';
import { ImportChoices, type Choices } from './ImportChoices';
import { ImportedCalendars } from './ImportedCalendars';
import { ImportScreen } from './ImportScreen';

export function AgendaImport({ group }: { group: Group }): ReactElement {
  const { t } = useTranslation();
  const groupId = group.id;
  const previewWith = (choices: Partial<Choices>) => (ics: string) =>
    importCalendar({ ...choices, groupId, ics, dryRun: true });
  const fileImport = useFileImport(previewWith({}));
  const { report, preview } = fileImport;
  const [overruledIds, setOverruledIds] = useState<string[]>([]);

  return (
    <ImportScreen
      of={fileImport}
      title={t('calendarImport.title')}
      subtitle={group.name}
      intro={
        <>
          <EmptyState
            icon="calendar-outline"
            title={t('calendarImport.intro')}
            hint={t('calendarImport.introHint')}
          />
          <ImportedCalendars groupId={groupId} />
        </>
      }
      onImport={({ calendarId, readers }, ics) =>
        importCalendar({ groupId, ics, calendarId, readers, overruledIds })
      }
    >
      {report && (
        <ImportChoices
          groupId={groupId}
          report={report}
          onChange={(choices) => preview(previewWith(choices))}
        />
      )}
      <EditedDates
        conflicts={report?.conflicts ?? []}
        overruledIds={overruledIds}
        onChange={setOverruledIds}
      />
    </ImportScreen>
  );
}
