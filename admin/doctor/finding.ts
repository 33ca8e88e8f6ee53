/** One line of the doctor's report. */
export interface Finding {
  verdict: 'ok' | 'FAULT' | 'skipped';
  text: string;
}

export const ok = (text: string): Finding => ({ verdict: 'ok', text });

export const fault = (what: string, remedy: string): Finding => ({
  verdict: 'FAULT',
  text: `${what} ${remedy}`,
});

/** Could not be checked here, which is no fault. */
export const skipped = (text: string): Finding => ({ verdict: 'skipped', text });

const MOST_NAMED = 8;

/** Keeps a long list to one line. */
export function listed(names: string[]): string {
  const more = names.length > MOST_NAMED ? ` and ${names.length - MOST_NAMED} more` : '';
  return names.slice(0, MOST_NAMED).join(', ') + more;
}
