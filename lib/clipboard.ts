import { setStringAsync } from 'expo-clipboard';
import { showFailure } from '@/lib/failures';
import { i18n } from '@/lib/i18n';
import { showToast } from '@/lib/stores/toast';

export function copyText(text: string): void {
  setStringAsync(text).then(() => showToast(i18n.t('kit.copied')), showFailure);
}
