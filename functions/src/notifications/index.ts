import type { Area } from '../core/area';
import { fanOut } from './announce';
import { registerPushToken, removePushToken } from './pushTokens';
import { sendPushes } from './sendPushes';
import { deleteOutdated } from './subjects';

export const notificationsArea: Area = {
  endpoints: [registerPushToken, removePushToken],
  jobs: [fanOut, sendPushes, deleteOutdated],
};
