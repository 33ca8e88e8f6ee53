import type { Area } from '../core/area';
import { leaveHelp } from './leaveHelp';
import { takeShift } from './takeShift';

export const shiftsArea: Area = { endpoints: [takeShift], jobs: [leaveHelp] };
