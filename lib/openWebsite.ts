import { openURL } from 'expo-linking';

import { i18n } from '@/lib/i18n';
import { showToast } from '@/lib/stores/toast';

export function openWebsite(url: string): void {
  openURL(url).catch(() => showToast(i18n.t('kit.linkFailed'), 'danger'));
}
