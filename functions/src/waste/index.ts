import type { Area } from '../core/area';
import { importWasteDays } from './importWasteDays';
import { deleteWasteZone, removeWasteKind, saveWasteZone } from './manageZones';
import { remindOfCollection } from './reminders';

export const wasteArea: Area = {
  endpoints: [saveWasteZone, importWasteDays, removeWasteKind, deleteWasteZone],
  jobs: [remindOfCollection],
};
