import { existsSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { SECOND } from '@/domain/durations';
import { startBackend } from './backend';
import { fillWithDemo, migrateSavedData } from './demoData';
import { exportData } from './emulators';
import type { Sandbox } from './sandbox';
import { onExit } from './script';

const SAVE_EVERY = 30 * SECOND;

/** Of the emulators' chatter: what the functions print, such as each SMS, and what goes wrong. */
const WORTH_SHOWING = /^> {2}(?!Debugger |For help, |.*"severity":"DEBUG")|\bError\b/;

/** The emulators save when they stop, but not when they crash or the computer does. */
function keepSaving(sandbox: Sandbox, folder: string): void {
  let saving = Promise.resolve();
  const timer = setInterval(() => {
    saving = saving.then(() => exportData(sandbox, folder)).catch(console.error);
  }, SAVE_EVERY);
  onExit(() => {
    clearInterval(timer);
    return saving;
  });
}

/** Starts the backend with the data of the last start, or else with the demo. */
export async function startBackendWithData(sandbox: Sandbox): Promise<void> {
  const keepDataIn = path.join(sandbox.folder, 'data');
  const demoMarker = path.join(sandbox.folder, 'demo-complete');
  // A first start that was interrupted leaves half a demo.
  const hasData = existsSync(demoMarker) && existsSync(keepDataIn);
  if (!hasData) {
    for (const stale of [keepDataIn, demoMarker]) rmSync(stale, { recursive: true, force: true });
  }

  console.log('Starting the emulators…');
  await startBackend(sandbox, {
    watch: true,
    keepDataIn,
    onOutput: (line) => WORTH_SHOWING.test(line) && console.log(line),
  });
  if (hasData) {
    await migrateSavedData();
  } else {
    console.log('Filling the empty database with the demo region…');
    await fillWithDemo();
    await exportData(sandbox, keepDataIn);
    writeFileSync(demoMarker, '');
  }
  keepSaving(sandbox, keepDataIn);
}
