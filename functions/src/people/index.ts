import type { Area } from '../core/area';
import { listEnrolments, removeDependant, saveDependant } from './dependants';
import { profileChanged } from './profileChanged';
import { restampBylines } from './restampBylines';

export const peopleArea: Area = {
  endpoints: [saveDependant, removeDependant, listEnrolments, profileChanged],
  jobs: [restampBylines],
};
