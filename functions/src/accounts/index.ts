import type { Area } from '../core/area';
import { restampBylines } from '../people/restampBylines';
import { changeNumber } from './changeNumber';
import { moveHome } from './moveHome';
import { requestCode, verifyCode } from './signIn';

export const accountsArea: Area = {
  endpoints: [requestCode, verifyCode, moveHome, changeNumber],
  jobs: [restampBylines],
};
