import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Group } from '@/domain/groups/group';
import { useFileImport } from '@/hooks/forms/useFileImport';
import { importCalendar, removeCalendar } from '@/lib/api/calendarImport';
import { ImportChoices, type Choices } from './ImportChoices';
import { ImportScreen } from './ImportScreen';
import { RemoveButton } from './RemoveButton';

export function AgendaImport({ group }: { group: Group }): ReactElement {
  const { t } = useTranslation();
  const groupId = group.id;
  const previewWith = (choices: Partial<Choices>) => (ics: string) =>
    importCalendar({ ...choices, groupId, ics, dryRun: true });
  const fileImport = useFileImport(previewWith({}));
  const { report, preview } = fileImport;
  const updated = report?.known.find(({ id }) => id === report.calendarId);

  return (
    <ImportScreen
      of={fileImport}
      title={t('calendarImport.title')}
      subtitle={group.name}
      intro={{
        icon: 'calendar-outline',
        title: t('calendarImport.intro'),
        hint: t('calendarImport.introHint'),
      }}
      onImport={(ics, { calendarId, readers }) =>
        importCalendar({ groupId, ics, calendarId, readers })
      }
      actions={
        updated && (
          <RemoveButton
            title={t('calendarImport.removeQuestion')}
            message={t('calendarImport.removeWarning', { count: updated.dateCount })}
            confirmLabel={t('calendarImport.remove')}
            onRemove={() => removeCalendar(groupId, updated.id)}
          />
        )
      }
    >
      {report && (
        <ImportChoices
          groupId={groupId}
          report={report}
          onChange={(choices) => preview(previewWith(choices))}
        />
      )}
    </ImportScreen>
  );
}
