import { execFileSync } from 'node:child_process';
import AxeBuilder from '@axe-core/playwright';
import { demoPhone } from '@/dev/demo/logins';
import { DEMO_ROUTES } from '@/dev/demo/routes';
import { demoUserId } from '@/dev/demo/userIds';
import { openScreen, untilLoaded } from '@/dev/tools/browser/screens';
import { signIn } from '@/dev/tools/browser/signIn';
import { lists } from '@/domain/i18n/texts/lists';
import { expect, shown, test } from './support/test';

// One after the other, since they share the demo.
test.describe.configure({ mode: 'default', timeout: 300_000 });

// In a process of its own, since Playwright cannot load what the server imports on demand.
function fillInDemo() {
  const script = 'require("./test/support/demo").openDemo()';
  execFileSync(process.execPath, ['--import', 'tsx', '--eval', script]);
}

test.beforeAll(() => demoUserId('anna').catch(fillInDemo));

async function seriousFaults(page) {
  // Or each screen would have all of axe sent and compiled again.
  const axeSource = (await page.evaluate(() => 'axe' in window)) ? 'axe' : undefined;
  const { violations } = await new AxeBuilder({ page, axeSource })
    .options({ resultTypes: ['violations'] })
    .setLegacyMode()
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

for (const [viewer, addresses] of DEMO_ROUTES) {
  test(`the screens of ${viewer} open, pass axe and log no error`, async ({ page }) => {
    const errors = [];
    page.on('console', (message) => message.type() === 'error' && errors.push(message.text()));
    await (viewer === 'visitor' ? page.goto('/') : signIn(page, demoPhone(viewer)));
    await untilLoaded(page);

    for (const address of addresses) {
      await openScreen(page, address);
      const failure = shown(page, lists.failed.de).or(shown(page, lists.gone.de));
      expect.soft(await failure.count(), address).toBe(Number(address === '/nowhere'));
      expect.soft(await seriousFaults(page), address).toEqual([]);
      expect.soft(errors.splice(0), address).toEqual([]);
    }
  });
}
