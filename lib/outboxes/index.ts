import { commentOutbox } from './comments';
import { damageOutbox } from './damageReports';
import { messageOutbox } from './messages';
import { postOutbox } from './posts';

export const OUTBOXES = [postOutbox, commentOutbox, messageOutbox, damageOutbox];

export function countDrafts(): number {
  return OUTBOXES.reduce((sum, { store }) => sum + store.getState().drafts.length, 0);
}
