import * as z from 'zod';

import { contract } from '../contract';
import { id, verbatim } from '../fields';

const token = verbatim(4096);

export const registerPushTokenCall = contract(
  'registerPushToken',
  z.strictObject({ token, platform: id }),
).returning<void>();

export const removePushTokenCall = contract(
  'removePushToken',
  z.strictObject({ token }),
).returning<void>();
