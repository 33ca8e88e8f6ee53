import { fixedNotice, noticeKind } from '../noticeKind';

export const groupNotices = {
  joinRequested: noticeKind<{ name: string }>({
    headline: ({ name }, { t }) => t('notices.groups.requested', { name }),
  }),
  joinApproved: fixedNotice('notices.groups.approved'),
  joinRefused: fixedNotice('notices.groups.refused'),
  madeEditor: fixedNotice('notices.groups.editor'),
  madeAdmin: fixedNotice('notices.groups.admin'),
  madeOwner: fixedNotice('notices.groups.owner'),
  madeContact: fixedNotice('notices.groups.madeContact'),
  groupInherited: fixedNotice('notices.groups.madeOwner'),
  removedFromGroup: fixedNotice('notices.groups.removed'),
  removedFromTeam: fixedNotice('notices.groups.removedFromTeam'),
  groupClosed: fixedNotice('notices.groups.closed'),
};
