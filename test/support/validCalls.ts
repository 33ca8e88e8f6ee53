import { calendarFile } from '@/dev/demo/calendarFiles';
import { say } from '@/dev/demo/messages';
import { DAY, HOUR } from '@/domain/durations';
import { ENDPOINTS } from '@/functions/src/createFunctions';
import { server } from './server';
import { anna, beat, DOCUMENTS, mona, TAKEN_AT } from './snapshot';

export const endpointNamed = (name) => ENDPOINTS.find((endpoint) => endpoint.name === name);

const soon = TAKEN_AT + 2 * DAY;
const picture = 'https://media.test/anna/new.jpg';
const ics = calendarFile({ title: 'Glass', day: soon });
const { calendarId } = Object.values(DOCUMENTS).find(({ origin }) => origin).origin;
const zone = { groupId: 'council', zoneId: 'old-town' };
const insult = { targetType: 'comment', targetId: 'insult' };
const wording = { title: 'Title', body: 'Text' };
const post = (type, fields) => ({ id: 'new', type, ...wording, visibility: 'region', ...fields });
const shift = { id: 'tea', label: 'Tea', needed: 2, hours: { from: 10 * HOUR, until: 11 * HOUR } };
const plainEvent = { startsAt: soon, endsAt: soon + HOUR, place: 'Hall' };
const event = { ...plainEvent, allDay: false, maxParticipants: 9, shifts: [shift] };

const nora = { firstName: 'Nora', lastName: 'Neu', postalCode: '4710' };

async function provenNumber() {
  const phone = '079 000 00 09';
  await anna.call(endpointNamed('requestCode'), { ...nora, phone });
  return { phone, code: server.sms.at(-1).message.slice(0, 6) };
}

async function invited() {
  const { code } = await anna.call(endpointNamed('invitation'), { groupId: 'council' });
  return { code };
}

const datePoll = post('datePoll', {
  datePoll: { dates: [soon, soon + DAY], place: 'Hall', duration: HOUR },
});

async function offeredDate() {
  await anna.call(endpointNamed('savePost'), datePoll);
  return { postId: datePoll.id, optionId: `${soon}` };
}

async function markedPost() {
  const marked = post('news', { authorGroupId: 'council', onWebsite: true });
  await anna.call(endpointNamed('savePost'), marked);
  return { postId: marked.id };
}

async function doneEnquiry() {
  const { threadId } = await mona.call(endpointNamed('openChat'), { groupId: 'council' });
  await say(server.services, { ...mona, name: 'Mona' }, { threadId, text: 'When are you open?' });
  return { threadId, state: 'done' };
}

async function loan() {
  const market = {
    priceRappen: 500,
    unit: 'day',
    isFree: false,
    forLending: true,
    category: 'garden',
  };
  await anna.call(endpointNamed('savePost'), post('marketOffer', { id: 'mower', market }));
  return { postId: 'mower', until: server.time + DAY, threadId: 'direct_anna_beat' };
}

/** For each callable: who calls it, and an input that the snapshot accepts or a way to get one. */
export const VALID_CALLS = [
  ['acceptInvitation', mona, invited],
  ['answerEvent', anna, { postId: 'fair', going: true }],
  ['answerForMember', anna, { postId: 'fair', userId: 'beat', going: false, reason: 'Ill' }],
  ['answerSeries', mona, { postId: 'fair', going: true, withSelf: true, extraGuests: 0 }],
  ['approveRequests', anna, { groupId: 'council', userIds: ['mona'] }],
  ['calendarLink', beat, { rotate: true }],
  ['cancelEvent', anna, { postId: 'fair' }],
  ['castVote', beat, { postId: 'poll', optionId: '1' }],
  ['castVote', beat, async () => ({ ...(await offeredDate()), answer: 'maybe', named: true })],
  ['chooseDate', anna, offeredDate],
  ['pinPost', anna, { postId: 'ladder', pinned: true }],
  ['savePost', anna, datePoll],
  ['changeMembership', beat, { groupId: 'council', action: 'leave' }],
  [
    'changeMembership',
    anna,
    { groupId: 'council', action: 'setRole', userId: 'beat', role: 'admin' },
  ],
  ['changeNumber', beat, provenNumber],
  ['closeGroup', anna, { groupId: 'council' }],
  ['councilFigures', anna, { groupId: 'council' }],
  ['decideCase', mona, { ...insult, verdict: 'dismissed' }],
  ['deleteAccount', beat, { withPostsAndComments: true }],
  ['deleteComment', beat, { commentId: 'question' }],
  ['deletePost', anna, { postId: 'sledge' }],
  ['deleteTeam', anna, { teamId: 'committee' }],
  ['deleteWasteZone', anna, zone],
  ['endAbsence', beat, { from: TAKEN_AT, until: soon }],
  ['endOtherSessions', beat, {}],
  ['editMessage', beat, { messageId: 'offer', text: 'I take it.' }],
  ['reactToMessage', anna, { messageId: 'offer', emoji: '👍' }],
  ['retractMessage', beat, { messageId: 'offer' }],
  ['endSeries', anna, { postId: 'fair', ending: 'delete' }],
  ['endSession', beat, {}],
  ['exportCalendar', beat, { postId: 'fair' }],
  ['exportData', beat, {}],
  ['followGroup', mona, { groupId: 'council', following: true }],
  ['firstPosts', anna, {}],
  ['groupsOfPerson', beat, { userId: 'anna' }],
  ['giveAllClear', anna, { postId: 'alert' }],
  [
    'importCalendar',
    anna,
    { groupId: 'council', ics, calendarId, readers: { visibility: 'region', onWebsite: true } },
  ],
  ['importWasteDays', anna, { ...zone, ics, dryRun: false }],
  ['invitation', anna, { groupId: 'council', rotate: true, joinMode: 'open' }],
  ['isAccountDeleted', anna, { userId: 'beat' }],
  ['lendItem', anna, loan],
  ['listCalendars', anna, { groupId: 'council' }],
  ['markPost', anna, { postId: 'sledge', mark: 'sold' }],
  ['moveHome', beat, { postalCode: '4713', municipalityId: '2427' }],
  ['objectToDecision', beat, { ...insult, objection: 'It was a joke.' }],
  ['openDamageReport', mona, { id: 'lamp', groupId: 'council' }],
  ['openChat', mona, { groupId: 'council' }],
  ['openChat', mona, { userId: 'anna', postId: 'sledge' }],
  ['previewCalendar', beat, { ics, from: TAKEN_AT, to: soon + DAY }],
  ['previewInvitation', mona, invited],
  ['previewTarget', mona, insult],
  ['declineSpan', beat, { from: TAKEN_AT, until: soon + 28 * DAY, reason: 'Holidays' }],
  [
    'exportTable',
    anna,
    { table: 'attendance', groupId: 'council', from: TAKEN_AT, until: soon, format: 'csv' },
  ],
  ['listEnrolments', anna, { groupId: 'council' }],
  [
    'markPresent',
    anna.ago(-30 * DAY),
    { postId: 'fair', people: [{ userId: 'beat' }], present: true },
  ],
  ['remindUnanswered', anna, { postId: 'fair' }],
  ['removeDependant', anna, { id: 'lea' }],
  ['rollCall', anna, { postId: 'fair' }],
  [
    'saveDependant',
    anna,
    { id: 'lea', firstName: 'Lea', groupIds: ['council'], teamIds: ['committee'] },
  ],
  ['prolongSeries', anna, { postId: 'fair', until: soon + 28 * DAY }],
  ['registerPushToken', anna, { token: 'phone-of-anna', platform: 'android' }],
  ['removeCalendar', anna, { groupId: 'council', calendarId }],
  ['removePushToken', beat, { token: 'phone-of-beat' }],
  ['removeWasteKind', anna, { ...zone, kind: 'Glass' }],
  ['reportUploads', anna, { urls: [picture] }],
  ['renewSession', beat, { device: 'iPhone' }],
  [
    'requestCode',
    anna,
    {
      phone: '079 000 00 09',
      firstName: 'Nora',
      lastName: 'Neu',
      postalCode: '4710',
      language: 'fr',
    },
  ],
  [
    'saveComment',
    beat,
    { id: 'question', sendId: 'again', postId: 'sledge', body: 'Still there?' },
  ],
  [
    'saveGroup',
    anna,
    {
      id: 'council',
      name: 'Town council',
      kind: 'institution',
      description: 'We govern.',
      joinMode: 'open',
      municipalityId: '2422',
      websiteUrl: 'example.ch',
      portraitImageUrl: picture,
      contactUserId: 'beat',
    },
  ],
  [
    'savePost',
    anna,
    post('news', {
      authorGroupId: 'council',
      onWebsite: true,
      municipalityId: '2422',
      alert: { endsAt: soon, translation: { language: 'fr', ...wording } },
    }),
  ],
  [
    'savePost',
    anna,
    post('poll', {
      visibility: 'groups',
      groupIds: ['council'],
      poll: { options: ['Yes', 'No'], closesAt: soon, multiple: true, named: true },
    }),
  ],
  [
    'savePost',
    anna,
    post('event', {
      id: 'fair',
      event: { ...plainEvent, shiftMove: 'stay' },
      andFollowing: true,
      following: { fields: ['place'], overruledIds: ['fair'] },
      base: post('event', { event: plainEvent }),
    }),
  ],
  ['savePost', anna, post('event', { event, repeat: { rhythm: 'weekly', until: soon + 7 * DAY } })],
  [
    'savePost',
    anna,
    post('marketOffer', {
      id: 'sledge',
      sendId: 'again',
      imageUrls: [picture],
      market: { priceRappen: 900, isFree: false, category: 'sport' },
    }),
  ],
  [
    'saveTeam',
    anna,
    { id: 'committee', groupId: 'council', name: 'Board', add: ['beat'], drop: ['anna'] },
  ],
  [
    'saveWasteKind',
    anna,
    { ...zone, kind: 'Glass', note: 'Out by 7:00', add: [{ day: Date.now() + DAY }], remove: [0] },
  ],
  ['saveWasteZone', anna, { ...zone, name: 'Centre' }],
  ['search', beat, { query: 'fair' }],
  [
    'search',
    beat,
    {
      query: 'fair',
      from: { groups: 'a', people: 'a', posts: { among: 'title', afterId: '1:a' } },
    },
  ],
  ['watchMarket', beat, { query: 'sledge', category: 'sport', watching: true }],
  [
    'sendReport',
    anna,
    {
      targetType: 'user',
      targetId: 'beat',
      threadId: 'direct_anna_beat',
      messageId: 'offer',
      reason: 'Rude',
    },
  ],
  ['setEnquiryState', anna, doneEnquiry],
  ['takeShift', mona, { postId: 'fair', shiftId: 'grill', taking: true }],
  ['thankPost', mona, { postId: 'alert', thanks: true }],
  [
    'verifyCode',
    anna,
    async () => ({
      ...(await provenNumber()),
      device: 'iPhone',
      takeOver: true,
      signUp: nora,
      answers: { lastName: 'Neu', postalCode: '4710' },
    }),
  ],
  ['publicLink', beat, markedPost],
  ['websiteLinks', anna, { groupId: 'council', rotate: true }],
].map(([name, caller, input]) => ({
  name,
  caller,
  prepare: typeof input === 'function' ? input : async () => input,
}));
