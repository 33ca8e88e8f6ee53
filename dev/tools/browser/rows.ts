import type { Locator } from '@playwright/test';

/** A list recycles its rows, so their order in the page is not their order on the screen. */
export function labelsFromTheTop(rows: Locator): Promise<(string | null)[]> {
  return rows.evaluateAll((elements) =>
    elements
      .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
      .map((element) => element.ariaLabel),
  );
}
