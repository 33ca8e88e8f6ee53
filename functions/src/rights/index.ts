import type { Area } from '../core/area';
import { changeNumber } from './changeNumber';
import { deleteAccount } from './deleteAccount';
import { eraseAccount } from './eraseAccount';
import { exportData } from './exportData';
import { moveHome } from './moveHome';

export const rightsArea: Area = {
  endpoints: [exportData, deleteAccount, moveHome, changeNumber],
  jobs: [eraseAccount],
};
