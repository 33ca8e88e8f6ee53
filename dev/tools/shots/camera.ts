import { setTimeout } from 'node:timers/promises';
import type { Page } from '@playwright/test';
import sharp from 'sharp';
import { stepsOf, takeStep, untilLoaded } from '../browser/screens';

const STILL_FOR_MS = 200;
const MOST_TRIES = 15;
const GAP = 16;
const NO_DEV_PANEL = '[aria-label=Development] { display: none }';

export interface Framing {
  widths: number[];
  height: number;
  schemes: ('light' | 'dark')[];
}

/** Starts the app anew, ready to have its picture taken. */
export async function pose(page: Page, textPercent = 100): Promise<void> {
  await page.addInitScript(`localStorage['tilia:textSize'] = ${textPercent}`);
  await page.goto('/');
  await page.addStyleTag({ content: NO_DEV_PANEL });
  await untilLoaded(page);
}

export async function travel(page: Page, journey: string): Promise<void> {
  for (const step of stepsOf(journey)) await takeStep(page, step);
}

/** A screenshot from when the screen has stopped changing. */
export async function stillPicture(page: Page): Promise<Buffer> {
  let picture = await page.screenshot();
  for (let tries = 0; tries < MOST_TRIES; tries += 1) {
    const previous = picture;
    await setTimeout(STILL_FOR_MS);
    picture = await page.screenshot();
    if (picture.equals(previous)) break;
  }
  return picture;
}

/** A row for each scheme, with the widths side by side. */
export async function contactSheet(
  page: Page,
  { widths, height, schemes }: Framing,
): Promise<sharp.Sharp> {
  const rows: Buffer[] = [];
  for (const colorScheme of schemes) {
    const pictures: Buffer[] = [];
    await page.emulateMedia({ colorScheme });
    for (const width of widths) {
      await page.setViewportSize({ width, height });
      pictures.push(await stillPicture(page));
    }
    rows.push(await sideBySide(pictures));
  }
  if (rows.length === 1) return sharp(rows[0]);
  return sharp(rows, { join: { across: 1, shim: GAP, background: 'gray' } });
}

/** Sharp's own `join` would give each picture the width of the widest. */
export async function sideBySide(pictures: Buffer[], background = 'gray'): Promise<Buffer> {
  const placed: sharp.OverlayOptions[] = [];
  const size = { width: -GAP, height: 0 };
  for (const input of pictures) {
    const { width, height } = await sharp(input).metadata();
    placed.push({ input, left: size.width + GAP, top: 0 });
    size.width += GAP + width;
    size.height = height;
  }
  const ground = sharp({ create: { ...size, channels: 4, background } });
  return ground.composite(placed).png().toBuffer();
}
