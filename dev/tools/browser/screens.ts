import type { Locator, Page } from '@playwright/test';
import { VISITOR_ANSWERS } from '@/dev/demo/routes';
import { withUserIds } from '@/dev/demo/userIds';

/** Runs in the page. A skeleton below the window only stands for a list's next page. */
function isLoaded(): boolean {
  // Behind a question, the button that asked it stays busy.
  const front = document.querySelector('[aria-modal=true]') ?? document;
  const loading = [
    ...front.querySelectorAll('[role=progressbar]:not([aria-valuenow])'),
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

/** What has just this label, or else the last thing whose label or text contains the name. */
async function find(page: Page, name: string): Promise<Locator> {
  const exact = page.getByLabel(name, { exact: true }).filter({ visible: true });
  const similar = page.getByLabel(name).or(page.getByText(name)).filter({ visible: true });
  await similar.last().waitFor();
  return ((await exact.count()) > 0 ? exact : similar).last();
}

/** A step is an address, the label or text of a thing to tap, or `Label := text` to type. */
export async function takeStep(page: Page, step: string): Promise<void> {
  if (step.startsWith('/')) return openScreen(page, step);
  const [name = '', typed] = step.split(' := ');
  const target = await find(page, name);
  await (typed ? target.fill(typed) : target.click());
  await untilLoaded(page);
}
