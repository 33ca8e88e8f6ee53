/** A line of facts, such as "Balsthal · 5 minutes ago". Those that do not apply are left out. */
export function dotted(...facts: (string | false | null | undefined)[]): string {
  return facts.filter(Boolean).join(' · ');
}
