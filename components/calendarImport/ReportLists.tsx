import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { Text } from '@/components/ui/Text';
import { changesAnything, OUTCOMES, type ImportReport } from '@/domain/calendarImport/calls';

import { OutcomeList } from './OutcomeList';

export function ReportLists({ report }: { report: ImportReport }): ReactElement {
  const { t } = useTranslation();
  const { unreadable } = report;
  return (
    <>
      {unreadable.length > 0 && (
        <Banner
          tone="warm"
          icon="warning-outline"
          title={t('calendarImport.unreadable', { count: unreadable.length })}
          hint={unreadable.join('\n')}
        />
      )}
      {unreadable.length === 0 && !changesAnything(report) && (
        <Banner
          tone="success"
          icon="checkmark-circle-outline"
          title={t('calendarImport.upToDate')}
        />
      )}
      {OUTCOMES.filter((outcome) => report[outcome].length > 0).map((outcome) => (
        <OutcomeList key={outcome} outcome={outcome} dates={report[outcome]} />
      ))}
      {report.unchangedCount > 0 && (
        <Text tone="quiet">{t('calendarImport.unchanged', { count: report.unchangedCount })}</Text>
      )}
    </>
  );
}
