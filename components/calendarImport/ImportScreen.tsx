import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import type { HeaderProps } from '@/components/ui/Header';
import { MenuCard } from '@/components/ui/MenuCard';
import { MenuRow } from '@/components/ui/MenuRow';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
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
  intro: ReactNode;
  onImport: (report: Report, ...files: string[]) => Promise<unknown>;
  /** Choices that stand above the preview. */
  children?: ReactNode;
}

export function ImportScreen<Report extends ImportReport>({
  of,
  intro,
  onImport,
  children,
  actions,
  ...header
}: Props<Report>): ReactElement {
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  const { fileNames, multiple, report, refusal, busy, pick, closePreview, commit } = of;

  const importAs = (previewed: Report): Promise<void> =>
    commit(async (...files) => {
      await onImport(previewed, ...files);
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
          hint={refusal.details.fileName?.toString()}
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
          label={t(multiple ? 'calendarImport.chooseFiles' : 'calendarImport.chooseFile')}
          busy={busy}
          onPress={pick}
        />
      )}
    </>
  );

  return (
    <Screen
      {...header}
      actions={!report && actions}
      onBack={report ? closePreview : goBack}
      footer={footer}
    >
      <ScrollBody>
        {report ? (
          <>
            <MenuCard>
              <MenuRow
                icon="document-text-outline"
                label={fileNames.join(', ')}
                hint={t(multiple ? 'calendarImport.otherFiles' : 'calendarImport.otherFile')}
                onPress={pick}
              />
            </MenuCard>
            {children}
            <ReportLists report={report} />
          </>
        ) : (
          intro
        )}
      </ScrollBody>
    </Screen>
  );
}
