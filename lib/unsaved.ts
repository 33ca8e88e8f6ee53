import { i18n } from '@/lib/i18n';
import { confirm } from '@/lib/stores/dialog';

export function mayDiscardChanges(): Promise<boolean> {
  return confirm({
    title: i18n.t('unsaved.question'),
    message: i18n.t('unsaved.warning'),
    confirmLabel: i18n.t('unsaved.discard'),
    destructive: true,
  });
}
