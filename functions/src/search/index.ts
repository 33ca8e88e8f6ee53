import type { Area } from '../core/area';
import { search } from './search';

export const searchArea: Area = { endpoints: [search], jobs: [] };
