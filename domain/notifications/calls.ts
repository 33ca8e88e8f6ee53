import { z } from 'zod';

import { contract } from '../contract';
import { id } from '../fields';

const token = z.string().min(1).max(4096);

export const registerPushTokenCall = contract(
  'registerPushToken',
  z.strictObject({ token, platform: id }),
).returning<void>();

export const removePushTokenCall = contract(
  'removePushToken',
  z.strictObject({ token }),
).returning<void>();
