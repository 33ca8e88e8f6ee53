/** Version 1 stored no kind, so a notice is recognised by its English headline. */
const KINDS: [headline: string, kind: string, params?: object][] = [
  ['Alert: .*', 'alertRaised'],
  ['Alert updated: .*', 'alertUpdated'],
  ['All clear: .*', 'allClear'],
  ['New post by (?<author>.*)', 'groupPost'],
  ['New in (?<municipality>.*)', 'localPost'],
  ['(?<name>.*) commented on your post', 'commentOnOwnPost'],
  ['(?<name>.*) wrote about an event you signed up for', 'commentByOrganiser'],
  ['(?<name>.*) also commented', 'commentAfterOwn'],
  ['A place is free: you are going', 'eventPlaceFree'],
  ['An event has a new (time|place)', 'eventChanged'],
  ['An event was cancelled', 'eventCancelled'],
  ['An event takes place after all', 'eventReinstated'],
  ['A place is free: you are helping', 'shiftPlaceFree'],
  ['Your shift has a new time', 'shiftMoved'],
  ['This help is no longer needed', 'shiftRemoved'],
  ['Someone has withdrawn: a helper is missing', 'helperWithdrew'],
  ['(?<name>.*) would like to join', 'joinRequested'],
  ['Your request to join was approved', 'joinApproved'],
  ['Your request to join was declined', 'joinRefused'],
  ['You are now an editor of a group', 'madeEditor'],
  ['You are now an admin of a group', 'madeAdmin'],
  ['You are now an owner of a group', 'madeOwner'],
  ['You are now a group’s contact person', 'madeContact'],
  ['A group has passed to you', 'groupInherited'],
  ['One of your groups was closed', 'groupClosed'],
  ['Collection tomorrow', 'wasteCollection'],
  ['A new report is waiting', 'caseOpened'],
  ['Something was added to a report', 'caseAddedTo'],
  ['An alert was reported', 'alertReported'],
  ['A reported post is hidden until you review it', 'hiddenByReports'],
  ['Someone objects to a decision', 'decisionObjected'],
  ['A moderator has reviewed your report. Thank you.', 'reportReviewed'],
  ['Your post is hidden until it is reviewed', 'underReview'],
  ['Your objection was reviewed: the decision stands', 'decisionUpheld'],
  ['A moderator has hidden your (?<targetType>post|comment)', 'hiddenByModerator'],
  ['A moderator has suspended your account', 'hiddenByModerator', { targetType: 'user' }],
  ['Your (?<targetType>post|comment) is visible again', 'restoredByModerator'],
  ['Your suspension has been lifted', 'restoredByModerator', { targetType: 'user' }],
  ['(?<sender>.*) sent a photo', 'chatPhoto'],
];

export function readHeadline(english: string): { kind: string; params: object } {
  for (const [headline, kind, params] of KINDS) {
    const match = new RegExp(`^${headline}$`).exec(english);
    if (match) return { kind, params: { ...params, ...match.groups } };
  }
  return { kind: 'chatMessage', params: { sender: english } };
}
