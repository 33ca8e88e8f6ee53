import type { Language } from '@/domain/language';
import { PAGES_FUNCTION } from '@/domain/website/addresses';
import { showFailure } from '@/lib/failures';
import { currentTranslator } from '@/lib/i18n';
import { services } from '@/lib/services';

/** The address of a public page, in the app's language. */
export function pageAddress(
  pathOf: (subject: string, language: Language) => string,
  subject: string,
): string {
  const path = pathOf(subject, currentTranslator().language);
  return `${services().backend.functionsOrigin}/${PAGES_FUNCTION}${path}`;
}

/** Through the share sheet, so that the app never sees an address book. */
export function share(text: string): void {
  services().device.shareText(text).catch(showFailure);
}
