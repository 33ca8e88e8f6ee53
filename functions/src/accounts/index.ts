import type { Area } from '../core/area';
import { changeNumber } from './changeNumber';
import { moveHome } from './moveHome';
import {
  endOtherSessions,
  endSession,
  expireSession,
  isAccountDeleted,
  renewSession,
} from './sessions';
import { requestCode, verifyCode } from './signIn';

export const accountsArea: Area = {
  endpoints: [
    requestCode,
    verifyCode,
    renewSession,
    endSession,
    endOtherSessions,
    isAccountDeleted,
    moveHome,
    changeNumber,
  ],
  jobs: [expireSession],
};
