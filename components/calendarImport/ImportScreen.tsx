import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import type { HeaderProps } from '@/components/ui/Header';
import { MenuCard } from '@/components/ui/MenuCard';
import { MenuRow } from '@/components/ui/MenuRow';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import type { EmptyStateProps } from '@/constants/ui';
import { changesAnything, type ImportReport } from '@/domain/calendarImport/calls';
import type { FileImport } from '@/hooks/forms/useFileImport';
import { useCloseScreen } from '@/hooks/ui/useCloseScreen';
import { refusalText } from '@/lib/failures';
import { goBack } from '@/lib/navigation';
import { showToast } from '@/lib/stores/toast';
import { ReportLists } from './ReportLists';

interface Props<Report> extends Pick<HeaderProps, 'title' | 'subtitle' | 'actions'> {
  of: FileImport<Report>;
  /** Shown until there is a preview. */
  intro: EmptyStateProps;
  onImport: (ics: string, report: Report) => Promise<unknown>;
  /** Choices that stand above the preview. */
  children?: ReactNode;
}

export function ImportScreen<Report extends ImportReport>({
  of,
  intro,
  onImport,
  children,
  ...header
}: Props<Report>): ReactElement {
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  const { fileName = '', report, refusal, busy, pick, commit } = of;

  const importAs = (previewed: Report): Promise<void> =>
    commit(async (ics) => {
      await onImport(ics, previewed);
      showToast(t('calendarImport.done'), 'success');
      closeScreen();
    });

  const footer = (
    <>
      {refusal && (
        <Banner
          tone="danger"
          icon="alert-circle-outline"
          title={refusalText(refusal.code, refusal.details)}
        />
      )}
      {report ? (
        <Button
          icon="download-outline"
          label={t('calendarImport.import')}
          busy={busy}
          disabled={!changesAnything(report)}
          onPress={() => importAs(report)}
        />
      ) : (
        <Button
          icon="folder-open-outline"
          label={t('calendarImport.chooseFile')}
          busy={busy}
          onPress={pick}
        />
      )}
    </>
  );

  return (
    <Screen {...header} onBack={goBack} footer={footer}>
      <ScrollBody>
        {report ? (
          <>
            <MenuCard>
              <MenuRow
                icon="document-text-outline"
                label={fileName}
                hint={t('calendarImport.otherFile')}
                onPress={pick}
              />
            </MenuCard>
            {children}
            <ReportLists report={report} />
          </>
        ) : (
          <EmptyState {...intro} />
        )}
      </ScrollBody>
    </Screen>
  );
}
