import type { BrowserContextOptions, Page } from '@playwright/test';
import { demoPhone } from '@/dev/demo/logins';
import type { Viewer } from '@/dev/demo/routes';
import { demoUserId } from '@/dev/demo/userIds';
import type { Language } from '@/domain/language';
import { users } from '@/functions/src/core/collections';
import { startBackend } from '../backend';
import { launchBrowser } from '../browser/launch';
import { openPhone } from '../browser/phone';
import { signIn } from '../browser/signIn';
import { fillWithDemo } from '../demoData';
import type { Sandbox } from '../sandbox';
import { serveWebBuild } from '../webBuild';

type PhoneOf = (viewer: Viewer, language: Language) => Promise<Page>;

/** Starts the app with the demo, and hands out its people's phones. */
export async function openStudio(
  sandbox: Sandbox,
  options?: BrowserContextOptions,
): Promise<PhoneOf> {
  const browser = await launchBrowser();
  await Promise.all([startBackend(sandbox).then(fillWithDemo), serveWebBuild(sandbox)]);
  // Each person signs in once, since a second SMS code would have to be waited for.
  const signedIn = new Map<Viewer, Page>();

  return async (viewer, language) => {
    if (viewer === 'visitor') return openPhone(browser, { ...options, locale: language });
    await users()
      .doc(await demoUserId(viewer))
      .update({ language });
    const page = signedIn.get(viewer) ?? (await openPhone(browser, options));
    if (!signedIn.has(viewer)) {
      await page.addInitScript("localStorage.setItem('tilia:notifications', 'granted')");
      await signIn(page, demoPhone(viewer));
    }
    signedIn.set(viewer, page);
    return page;
  };
}
