import { setStringAsync } from 'expo-clipboard';
import type { Language } from '@/domain/language';
import { PAGES_FUNCTION } from '@/domain/website/addresses';
import { showFailure } from './failures';
import { currentTranslator, i18n } from './i18n';
import { services } from './services';
import { showToast } from './stores/toast';
import { downloadAddress } from './settings';

/** The address of a public page, in the app's language. */
export function pageAddress(
  pathOf: (subject: string, language: Language) => string,
  subject: string,
): string {
  const path = pathOf(subject, currentTranslator().language);
  return `${services().functionsOrigin}/${PAGES_FUNCTION}${path}`;
}

/** Through the share sheet, so that the app never sees an address book. */
export function share(text: string): void {
  services().device.shareText(text).catch(showFailure);
}

export function invite(invitation: string): void {
  const message = [invitation, downloadAddress()].filter(Boolean).join('\n');
  share(message);
}

export function copyText(text: string): void {
  setStringAsync(text).then(() => showToast(i18n.t('kit.copied')), showFailure);
}
