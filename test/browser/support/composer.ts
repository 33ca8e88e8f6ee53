import { TZDate } from '@date-fns/tz';
import { format } from 'date-fns/format';

import { TIME_ZONE } from '@/domain/deployment';

import { dayIn } from '../../support/series';
import { tap } from './test';

/** Chooses in the composer's first row, such as "Event", or "Offer" in "Market". */
export async function chooseType(page, type, section?) {
  await tap(page, /^Kind of post/);
  const sheet = page.getByRole('dialog');
  if (section) await tap(sheet, section, 'tab');
  await tap(sheet, type, 'radio');
  await sheet.waitFor({ state: 'hidden' });
}

export const chooseDate = (page, daysAhead = 1, field = 'Starts') =>
  page
    .getByLabel(`${field}: date`)
    .fill(format(new TZDate(dayIn(daysAhead), TIME_ZONE), 'yyyy-MM-dd'));

export const openMoreOptions = (page) => tap(page, 'More options');
