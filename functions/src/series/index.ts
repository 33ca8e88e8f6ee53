import type { Area } from '../core/area';
import { endSeries } from './endSeries';
import { placeCards } from './placeCards';

export const seriesArea: Area = { endpoints: [endSeries], jobs: [placeCards] };
