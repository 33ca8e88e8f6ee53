import type { Area } from '../core/area';
import { importWasteDays } from './importWasteDays';
import { deleteWasteZone, removeWasteKind, saveWasteZone } from './manageZones';
import { remindOfCollection } from './reminders';
import { saveWasteKind } from './saveWasteKind';

export const wasteArea: Area = {
  endpoints: [saveWasteZone, importWasteDays, saveWasteKind, removeWasteKind, deleteWasteZone],
  jobs: [remindOfCollection],
};
