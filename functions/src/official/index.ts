import type { Area } from '../core/area';
import { giveAllClear } from './alerts';

export const officialArea: Area = { endpoints: [giveAllClear], jobs: [] };
