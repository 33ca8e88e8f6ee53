import type { Area } from '../core/area';
import { deleteAccount } from './deleteAccount';
import { eraseAccount } from './eraseAccount';
import { eraseRemainingCases } from './eraseCases';
import { exportData } from './exportData';

export const privacyArea: Area = {
  endpoints: [exportData, deleteAccount],
  jobs: [eraseAccount, eraseRemainingCases],
};
