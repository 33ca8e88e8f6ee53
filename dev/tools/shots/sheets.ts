import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import type { Page } from '@playwright/test';
import { Option, program } from 'commander';
import { DEMO_ACCOUNTS } from '@/dev/demo/logins';
import { DEMO_ROUTES, type Viewer } from '@/dev/demo/routes';
import { LANGUAGES, type Language } from '@/domain/language';
import { openSandbox } from '../sandbox';
import { runScript } from '../script';
import { contactSheet, pose, travel, type Framing } from './camera';
import { openStudio } from './studio';

interface Options extends Framing {
  as: Viewer;
  lang?: Language;
  text: number;
}

function readOptions(): Options {
  const viewers = ['visitor', ...Object.keys(DEMO_ACCOUNTS)];
  return program
    .name('npm run shots --')
    .argument('[routes...]', 'such as /village or "/village > My region"; all, if left out')
    .addOption(new Option('--as <person>', 'who opens them').choices(viewers).default('anna'))
    .addOption(new Option('--lang <language>', 'instead of English and German').choices(LANGUAGES))
    .option('--text <percent>', 'the size of the text', Number, 100)
    .option(
      '--widths <points>',
      'with commas',
      (list) => list.split(',').map(Number),
      [390, 320, 1280],
    )
    .option('--height <points>', 'more shows more of a long screen', Number, 844)
    .option('--schemes <names>', 'with commas', (list) => list.split(','), ['light', 'dark'])
    .parse()
    .opts<Options>();
}

async function shoot(page: Page, journey: string, folder: string, framing: Framing): Promise<void> {
  const file = path.join(folder, `${journey.match(/[\p{L}\d]+/gu)?.join('-') ?? 'index'}.png`);
  // The sheet then shows where the journey got stuck.
  await travel(page, journey).catch((error: Error) => {
    console.error(error.message);
    process.exitCode = 1;
  });
  await (await contactSheet(page, framing)).toFile(file);
  console.log(file);
}

runScript(async () => {
  const { as, lang, text, ...framing } = readOptions();
  const tours: typeof DEMO_ROUTES = program.args.length > 0 ? [[as, program.args]] : DEMO_ROUTES;
  const languages: Language[] = lang ? [lang] : ['en', 'de'];
  const sandbox = openSandbox('shots');
  const phoneOf = await openStudio(sandbox);

  for (const language of languages) {
    const folder = path.join(sandbox.folder, 'sheets', `${language}-${text}`);
    await mkdir(folder, { recursive: true });
    for (const [viewer, journeys] of tours) {
      const page = await phoneOf(viewer, language);
      page.on('pageerror', console.error);
      await pose(page, text);
      for (const journey of journeys) await shoot(page, journey, folder, framing);
      page.off('pageerror', console.error);
    }
  }
});
