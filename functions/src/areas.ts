export { accountsArea } from './accounts';
export { calendarsArea } from './calendars';
export { commentsArea } from './comments';
export { eventsArea } from './events';
export { notificationsArea } from './notifications';
export { picturesArea } from './pictures';
export { pollsArea } from './polls';
export { postsArea } from './posts';
