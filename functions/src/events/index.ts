import { cancelledEvent, everyoneConcerned, takesAnswers } from '@/domain/events/event';
import { isImported, type EventPost } from '@/domain/events/eventPost';
import type { PostArea } from '../postBase/postArea';
import { answerEvent } from './answerEvent';
import { attendance } from './attendance';
import { cancelEvent } from './cancelEvent';
import { changeEvent } from './changeEvent';
import { followEventEdit } from './followEdit';
import { notifyOfHiddenEvent, notifyOfRestoredEvent } from './hiddenEvents';
import { indexNextNamesake, searchIdOf } from './importedSeries';
import { notifyOfAddedDates, notifyOfDeletedEvent } from './notices';
import { leaveHelp } from './openShifts';
import { readWholeSeries } from './readDates';
import { releasePlaces } from './releasePlaces';
import { limitNewSeries, saveSeries } from './saveSeries';
import { placeCards, refreshSeriesCards } from './seriesCards';
import { takeShift } from './takeShift';

export const eventsArea: PostArea<EventPost> = {
  endpoints: [answerEvent, cancelEvent, takeShift],
  jobs: [releasePlaces, placeCards, indexNextNamesake, leaveHelp],
  beforeSave: limitNewSeries,
  afterSave: followEventEdit,
  saveSiblings: saveSeries,
  afterHiding(post, context) {
    notifyOfHiddenEvent(post, context);
    refreshSeriesCards(context.tx, post);
  },
  afterRestoring(post, context, isFirstShowing) {
    if (!isFirstShowing || post.eventWhenHidden) notifyOfRestoredEvent(post, context);
    else if (isImported(post)) notifyOfAddedDates([post], [], context);
    refreshSeriesCards(context.tx, post);
  },
  afterDeletion(post, { tx, now }) {
    notifyOfDeletedEvent(tx, post, now);
    refreshSeriesCards(tx, post);
  },
  afterAuthorLeft(post, context) {
    if (takesAnswers(post.event, context.now))
      changeEvent(post, cancelledEvent(post.event), context);
  },
  dependents: () => [attendance()],
  announcesItself: isImported,
  followerIds: ({ event }) => everyoneConcerned(event),
  readSiblings: readWholeSeries,
  searchId: searchIdOf,
};
