import type { Area } from '../core/area';
import { decideCase } from './decideCase';
import { rememberNumber } from './formerNumbers';
import { reassignCases } from './moderators';
import { objectToDecision } from './objectToDecision';
import { previewTarget } from './previewTarget';
import { sendReport } from './sendReport';

export const moderationArea: Area = {
  endpoints: [sendReport, previewTarget, decideCase, objectToDecision],
  jobs: [rememberNumber, reassignCases],
};
