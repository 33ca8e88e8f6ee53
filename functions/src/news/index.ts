import type { Area } from '../core/area';
import { giveAllClear } from './alerts';

export const newsArea: Area = { endpoints: [giveAllClear], jobs: [] };
