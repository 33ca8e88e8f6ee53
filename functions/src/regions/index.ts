import type { Area } from '../core/area';
import { widenRegion } from './widenRegion';

export const regionsArea: Area = { endpoints: [], jobs: [widenRegion] };
