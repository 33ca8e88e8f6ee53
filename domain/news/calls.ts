import * as z from 'zod';
import { contract } from '../contract';
import { id } from '../fields';

export const giveAllClearCall = contract(
  'giveAllClear',
  z.strictObject({ postId: id }),
).returning<void>();
