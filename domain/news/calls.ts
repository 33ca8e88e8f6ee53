import * as z from 'zod';
import { contract } from '../contract';
import { id, moment } from '../fields';
import { LANGUAGES } from '../language';
import { wordingFields } from '../postBase/input';

export const giveAllClearCall = contract(
  'giveAllClear',
  z.strictObject({ postId: id }),
).returning<void>();

export const alertInput = z.strictObject({
  endsAt: moment,
  translation: z.strictObject({ language: z.enum(LANGUAGES), ...wordingFields }).nullish(),
});
