import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import { setTimeout } from 'node:timers/promises';
import type { Page } from '@playwright/test';
import { Option, program } from 'commander';
import { getFirestore } from 'firebase-admin/firestore';
import sharp from 'sharp';
import { DEMO_LOGINS } from '@/dev/demo/logins';
import { LANGUAGES } from '@/domain/language';
import { startBackend } from './backend';
import { launchBrowser } from './browser/launch';
import { openPhone } from './browser/phone';
import { signIn } from './browser/signIn';
import { fillWithDemo } from './demoData';
import { openSandbox } from './sandbox';
import { runScript } from './script';
import { serveWebBuild } from './webBuild';

const WIDTHS = [390, 320];
const COLOUR_SCHEMES = ['light', 'dark'] as const;
const STILL_FOR_MS = 400;
const MOST_TRIES = 15;

/** A screenshot from when the screen has stopped changing. */
async function stillPicture(page: Page): Promise<Buffer> {
  let picture = await page.screenshot();
  for (let tries = 0; tries < MOST_TRIES; tries += 1) {
    const previous = picture;
    await setTimeout(STILL_FOR_MS);
    picture = await page.screenshot();
    if (picture.equals(previous)) break;
  }
  return picture;
}

async function visit(page: Page, journey: string): Promise<void> {
  const [route = '/', ...taps] = journey.split('>').map((part) => part.trim());
  await page.goto(route);
  for (const name of taps) {
    await page.getByLabel(name).or(page.getByText(name)).filter({ visible: true }).last().click();
  }
}

async function contactSheet(page: Page, height: number): Promise<sharp.Sharp> {
  const pictures: Buffer[] = [];
  for (const colorScheme of COLOUR_SCHEMES) {
    await page.emulateMedia({ colorScheme });
    for (const width of WIDTHS) {
      await page.setViewportSize({ width, height });
      pictures.push(await stillPicture(page));
    }
  }
  return sharp(pictures, { join: { across: pictures.length, shim: 16, background: 'gray' } });
}

async function setEveryonesLanguage(language: string): Promise<void> {
  const users = await getFirestore().collection('users').listDocuments();
  await Promise.all(users.map((user) => user.update({ language })));
}

runScript(async () => {
  const { login, lang, height } = program
    .name('npm run shots --')
    .argument('<routes...>', 'such as /village, or "/village > My region" to tap on from there')
    .option('--login <phone>', 'a demo number, or "none"', DEMO_LOGINS[0]?.phone)
    .addOption(new Option('--lang <language>').choices(LANGUAGES).default('en'))
    .option('--height <points>', 'more shows more of a long screen', Number, 844)
    .parse()
    .opts<{ login: string; lang: string; height: number }>();
  const signedIn = login !== 'none';

  const sandbox = openSandbox('shots');
  const browser = await launchBrowser();
  await Promise.all([startBackend(sandbox).then(fillWithDemo), serveWebBuild(sandbox)]);
  await setEveryonesLanguage(lang);
  const page = await openPhone(browser, signedIn ? {} : { locale: lang });
  page.on('pageerror', console.error);
  if (signedIn) await signIn(page, login);

  const folder = path.join(sandbox.folder, 'sheets');
  await mkdir(folder, { recursive: true });
  for (const journey of program.args) {
    const file = path.join(folder, `${journey.match(/[\p{L}\d]+/gu)?.join('-') ?? 'index'}.png`);
    // The sheet then shows where the journey got stuck.
    await visit(page, journey).catch((error: Error) => {
      console.error(error.message);
      process.exitCode = 1;
    });
    await (await contactSheet(page, height)).toFile(file);
    console.log(file);
  }
});
