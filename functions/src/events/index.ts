import type { Area } from '../core/area';
import { answerEvent } from './answerEvent';
import { cancelEvent } from './cancelEvent';
import { endSeries } from './endSeries';
import { indexNextNamesake } from './importedSeries';
import { leaveHelp } from './openShifts';
import { prolongSeries } from './prolongSeries';
import { releasePlaces } from './releasePlaces';
import { placeCards } from './seriesCards';
import { takeShift } from './takeShift';

export const eventsArea: Area = {
  endpoints: [answerEvent, cancelEvent, takeShift, endSeries, prolongSeries],
  jobs: [releasePlaces, placeCards, indexNextNamesake, leaveHelp],
};
