import type { Area } from '../core/area';
import { decideCase } from './decideCase';
import { withdrawNotifications } from './hidePost';
import { objectToDecision } from './objectToDecision';
import { sendReport } from './sendReport';

export const moderationArea: Area = {
  endpoints: [sendReport, decideCase, objectToDecision],
  jobs: [withdrawNotifications],
};
