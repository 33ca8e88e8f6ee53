import { Timestamp } from 'firebase-admin/firestore';
import { dotted } from '@/domain/dotted';
import { DAY } from '@/domain/durations';
import { isEvent } from '@/domain/events/eventPost';
import { inEveryLanguage, type Translated } from '@/domain/language';
import { isAlert, isInForce } from '@/domain/news/alert';
import { timesOf } from '@/domain/notifications/kinds/dateNews';
import type { Post } from '@/domain/posts/post';
import { comments, posts } from '../../../core/collections';
import { membershipRef } from '../../../core/memberships';
import { scheduleExpiryReminder } from '../../../news/alerts';
import { subjectOf } from '../../../notifications/subjects';
import type { MigrationStep } from '../../step';
import { readHeadline } from './headlines';
import { readWhen } from './when';

interface OldNotice {
  headline: Translated;
  when?: Translated;
  detail: string;
  link: string;
  actorId: string | null;
  postId: string | null;
  onceAs?: string;
}

interface OldJob {
  kind: string;
  state: { notice?: OldNotice; to?: { userIds?: string[]; exceptIds?: string[] } };
}

type Converted = Record<string, unknown>;

export const noticesAsData: MigrationStep = {
  name: 'noticesAsData',
  collections: {
    async notifications(old: OldNotice & { createdAt: number }, { tx, ref }) {
      if (!old.headline) return;
      const { pushUntil, ...notification } = await converted(old, old.createdAt, false);
      // Release 1.0 set no expiry.
      tx.set(ref, { expiresAt: Timestamp.fromMillis(old.createdAt + 90 * DAY), ...notification });
    },

    async jobs({ kind, state }: OldJob, { tx, ref, now }) {
      if (!state.notice?.headline) return;
      const notice = await converted(state.notice, now, true);
      const rest = kind === 'fanOut' ? { to: withoutActor(state) } : { noticeId: ref.id };
      tx.update(ref, { state: { ...state, ...rest, notice } });
    },

    posts(post: Post, { tx, ref, now }) {
      if (isEvent(post) && post.status === 'hidden' && !post.eventWhenHidden) {
        tx.update(ref, { eventWhenHidden: post.event });
      }
      if (isAlert(post) && isInForce(post.alert, now)) scheduleExpiryReminder(tx, post, now);
    },
  },
};

/** A notice that loses its actor must still spare them. */
function withoutActor({ notice, to }: OldJob['state']): OldJob['state']['to'] {
  if (!notice?.actorId) return to;
  if (to?.userIds) return { userIds: to.userIds.filter((id) => id !== notice.actorId) };
  return { ...to, exceptIds: [...new Set([...(to?.exceptIds ?? []), notice.actorId])] };
}

async function converted(
  old: OldNotice,
  writtenAt: number,
  isWaiting: boolean,
): Promise<Converted> {
  const { headline, when, ...kept } = old;
  const content = readHeadline(headline.en);
  const notice = { ...kept, ...content };
  const { kind } = content;
  const readPost = async (): Promise<Post | undefined> =>
    old.postId ? (await posts().doc(old.postId).get()).data() : undefined;

  if (/^(event|shift|helper)/.test(kind)) {
    const dates = datesOf(old, await readPost(), writtenAt, isWaiting);
    return { ...notice, params: { dates }, actorId: null };
  }
  if (['alertRaised', 'alertUpdated', 'allClear'].includes(kind)) {
    const title = inEveryLanguage((language) => headline[language].replace(/^.*?: /, ''));
    if (kind === 'allClear') return { ...notice, params: { title }, category: 'allClear' };
    const limits = isWaiting && whileInForce(await readPost());
    return { ...notice, params: { title }, category: 'alert', ...limits };
  }
  if (kind === 'wasteCollection') {
    const day = Number(old.onceAs?.replace('waste_', ''));
    return { ...notice, params: { day }, pushUntil: day };
  }
  if (kind === 'joinRequested' && old.actorId) {
    const [, , groupId = ''] = old.link.split('/');
    return {
      ...notice,
      subject: subjectOf(membershipRef(groupId, old.actorId), { state: 'requested' }),
    };
  }
  return kind.startsWith('comment') ? { ...notice, ...(await commentOf(old, writtenAt)) } : notice;
}

/** Version 1 kept no old values. Where it named no date either, the event's own is the best there is. */
function datesOf(
  { headline, when, detail: title, postId }: OldNotice,
  post: Post | undefined,
  writtenAt: number,
  isWaiting: boolean,
): object[] {
  const event = isEvent(post) ? post.event : undefined;
  const date = when ? readWhen(when.en, writtenAt) : event && { times: timesOf(event) };
  if (!date) return [];
  const shift = event?.shifts.find(({ label }) => dotted(label, post?.title) === title);
  return [
    {
      ...date,
      postId: postId ?? 'deleted',
      title,
      // An older notice may speak of a place that has changed again since.
      place: isWaiting && !shift ? (event?.place ?? '') : '',
      ...(shift && { shiftId: shift.id }),
      ...(headline.en.endsWith('new place') && { oldPlace: '' }),
    },
  ];
}

function whileInForce(post: Post | undefined): Converted {
  if (!isAlert(post)) return {};
  const alert = { ...post.alert, allClear: false };
  return { subject: subjectOf(posts().doc(post.id), { alert }), pushUntil: alert.endsAt };
}

/** The last comment that its actor had written by then. */
async function commentOf({ postId, actorId }: OldNotice, writtenAt: number): Promise<Converted> {
  const own = comments().where('postId', '==', postId).where('authorUserId', '==', actorId);
  const [comment] = (await own.get()).docs
    .filter((doc) => doc.data().createdAt <= writtenAt)
    .sort((one, other) => other.data().createdAt - one.data().createdAt);
  return comment ? { subject: subjectOf(comment.ref, { hidden: false }) } : {};
}
