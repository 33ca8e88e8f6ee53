import type { Area } from '../core/area';
import { restampBylines } from './bylines';
import { requestCode, verifyCode } from './signIn';

export const accountsArea: Area = { endpoints: [requestCode, verifyCode], jobs: [restampBylines] };
