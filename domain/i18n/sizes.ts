import type { Translator } from './translator';

/** "240 KB" or "1.4 MB", as a file manager shows it. */
export function sizeText({ t }: Pick<Translator, 't'>, bytes: number): string {
  const kilobytes = Math.ceil(bytes / 1024);
  return kilobytes < 1000
    ? t('documents.kilobytes', { size: String(kilobytes) })
    : t('documents.megabytes', { size: (kilobytes / 1024).toFixed(1) });
}
