import type { Page } from '@playwright/test';
import { VISITOR_ANSWERS } from '@/dev/demo/routes';
import { withUserIds } from '@/dev/demo/userIds';

/** Runs in the page. A skeleton below the window only stands for a list's next page. */
function isLoaded(): boolean {
  const loading = [
    ...document.querySelectorAll('[role=progressbar]:not([aria-valuenow])'),
    ...[...document.images].filter((image) => !image.complete),
  ];
  return !loading.some(
    (element) => element.checkVisibility() && element.getBoundingClientRect().top < innerHeight,
  );
}

/** Waits until a screen is drawn, and none of it is still loading. */
export async function untilLoaded(page: Page): Promise<void> {
  await page.evaluate(() => new Promise(requestAnimationFrame));
  await page.getByRole('heading').first().waitFor();
  await page.waitForFunction(isLoaded);
}

/** Opens an address of the demo in the running app, which is much quicker than loading it anew. */
export async function openScreen(page: Page, address: string): Promise<void> {
  await page.evaluate(
    ({ url, detail }) => {
      dispatchEvent(new CustomEvent('tilia:answers', { detail }));
      history.pushState(null, '', url);
      dispatchEvent(new PopStateEvent('popstate'));
    },
    { url: await withUserIds(address), detail: VISITOR_ANSWERS },
  );
  await untilLoaded(page);
}

/** A journey is written like `/events > Month`. */
export function stepsOf(journey: string): string[] {
  return journey.split('>').map((step) => step.trim());
}

/** A step is an address, the label or text of a thing to tap, or `Label := text` to type. */
export async function takeStep(page: Page, step: string): Promise<void> {
  if (step.startsWith('/')) return openScreen(page, step);
  const [name = '', typed] = step.split(' := ');
  const labelled = page.getByLabel(name, { exact: !!typed });
  const candidates = typed ? labelled : labelled.or(page.getByText(name));
  const target = candidates.filter({ visible: true }).last();
  await (typed ? target.fill(typed) : target.click());
  await untilLoaded(page);
}
