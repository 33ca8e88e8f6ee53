import type { Area } from '../core/area';
import { answerEvent } from './answerEvent';
import { cancelEvent } from './cancelEvent';
import { releasePlaces } from './releasePlaces';

export const eventsArea: Area = { endpoints: [answerEvent, cancelEvent], jobs: [releasePlaces] };
