import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet } from '@/components/ui/ActionSheet';
import { MenuRow } from '@/components/ui/MenuRow';
import { weekPagePath } from '@/domain/website/addresses';
import { pageAddress } from '@/lib/share';
import { publicPageActions } from './shareActions';

/** The way to a municipality's public page, "This week in the village". */
export function WeekRow({ municipalityId }: { municipalityId: string }): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  const url = pageAddress(weekPagePath, municipalityId);
  return (
    <>
      <MenuRow
        icon="newspaper-outline"
        tone="info"
        label={t('pages.week.title')}
        hint={t('pages.week.hint')}
        onPress={() => setOpen(true)}
      />
      <ActionSheet
        visible={isOpen}
        title={t('pages.week.title')}
        actions={publicPageActions(url, t('pages.week.print'))}
        onClose={() => setOpen(false)}
      />
    </>
  );
}
