import type { Area } from '../core/area';
import { endSeries } from './endSeries';
import { placeCards } from './placeCards';
import { prolongSeries } from './prolongSeries';

export const seriesArea: Area = { endpoints: [endSeries, prolongSeries], jobs: [placeCards] };
