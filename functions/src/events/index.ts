import { cancelledEvent, expectsEveryone, takesAnswers } from '@/domain/events/event';
import { isImported, type EventPost } from '@/domain/events/eventPost';
import { everyoneConcerned } from '@/domain/events/signUps';
import { signUps } from '../core/collections';
import { enqueue } from '../core/jobs';
import type { PostArea } from '../postBase/postArea';
import { declineForAbsentMembers, declineWhileAway, forgetPastAbsences } from './absences';
import { answerEvent } from './answerEvent';
import { readSignUps, readSilentIds, withSignUps } from './attendance';
import { cancelEvent } from './cancelEvent';
import { changeEvent } from './changeEvent';
import { followEventEdit } from './followEdit';
import { notifyOfHiddenEvent, notifyOfRestoredEvent } from './hiddenEvents';
import { indexNextImportedDate } from './importedSeries';
import { searchIdOf } from './indexSeries';
import { notifyOfAddedDates, notifyOfDeletedEvent } from './notices';
import { leaveHelp } from './openShifts';
import { readWholeSeries } from './readDates';
import { releasePlaces, reviewAnswers } from './releasePlaces';
import { limitNewSeries, saveSeries } from './saveSeries';
import { placeCards, refreshSeriesCards } from './seriesCards';
import { takeShift } from './takeShift';

export const eventsArea: PostArea<EventPost> = {
  endpoints: [answerEvent, cancelEvent, takeShift],
  jobs: [
    releasePlaces,
    placeCards,
    indexNextImportedDate,
    leaveHelp,
    declineWhileAway,
    forgetPastAbsences,
  ],
  beforeSave: limitNewSeries,
  afterSave: followEventEdit,
  saveSiblings: saveSeries,
  afterPublishing: (post, tx) => declineForAbsentMembers(tx, post),
  afterHiding(post, context) {
    notifyOfHiddenEvent(post, context);
    refreshSeriesCards(context.tx, post);
  },
  afterRestoring(post, context, isFirstShowing) {
    if (!isFirstShowing || post.eventWhenHidden) notifyOfRestoredEvent(post, context);
    else if (isImported(post)) notifyOfAddedDates([post], [], context);
    declineForAbsentMembers(context.tx, post);
    refreshSeriesCards(context.tx, post);
  },
  afterDeletion(post, { tx, now }) {
    reviewAnswers(tx, post.id);
    withSignUps(tx, post.id, (stored) => {
      notifyOfDeletedEvent(tx, post, stored, now);
      tx.delete(signUps().doc(post.id));
    });
    refreshSeriesCards(tx, post);
  },
  afterAuthorLeft(post, context) {
    if (takesAnswers(post.event, context.now))
      changeEvent(post, cancelledEvent(post.event), context);
  },
  afterAccessLost: (loss, tx) => enqueue(tx, releasePlaces, loss),
  announcesItself: isImported,
  isCalledOff: ({ event }) => event.cancelled,
  async readFollowerIds(post, tx) {
    const stored = await readSignUps(tx, post.id);
    const silentIds = expectsEveryone(post.event) ? await readSilentIds(tx, post, stored) : [];
    return [...everyoneConcerned(stored), ...silentIds];
  },
  readSiblings: readWholeSeries,
  searchId: searchIdOf,
  datesAmong(all, { since, until }) {
    const coming = all.where('event.endsAt', '>', since).orderBy('event.endsAt');
    return until ? coming.where('event.startsAt', '<', until).orderBy('event.startsAt') : coming;
  },
};
