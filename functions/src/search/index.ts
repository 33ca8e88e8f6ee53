import type { Area } from '../core/area';
import { indexInSteps } from './entries';
import { search } from './search';

export const searchArea: Area = { endpoints: [search], jobs: [indexInSteps] };
