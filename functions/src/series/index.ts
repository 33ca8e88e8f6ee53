import type { Area } from '../core/area';
import { endSeries } from './endSeries';
import { prolongSeries } from './prolongSeries';

export const seriesArea: Area = { endpoints: [endSeries, prolongSeries], jobs: [] };
