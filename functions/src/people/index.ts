import type { Area } from '../core/area';
import { profileChanged } from './profileChanged';

export const peopleArea: Area = { endpoints: [profileChanged], jobs: [] };
