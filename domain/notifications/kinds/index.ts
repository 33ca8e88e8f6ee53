import { accountNotices } from './accounts';
import { alertNotices } from './alerts';
import { chatNotices } from './chat';
import { commentNotices } from './comments';
import { eventNotices } from './events';
import { groupNotices } from './groups';
import { moderationNotices } from './moderation';
import { postNotices } from './posts';
import { shiftNotices } from './shifts';
import { wasteNotices } from './waste';

/** The names are stored, so renaming a kind takes a migration. */
export const NOTICE_KINDS = {
  ...accountNotices,
  ...alertNotices,
  ...chatNotices,
  ...commentNotices,
  ...eventNotices,
  ...groupNotices,
  ...moderationNotices,
  ...postNotices,
  ...shiftNotices,
  ...wasteNotices,
};
