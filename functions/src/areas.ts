// The types of post come with `postsArea`.
export { accountsArea } from './accounts';
export { calendarImportArea } from './calendarImport';
export { calendarsArea } from './calendars';
export { chatArea } from './chat';
export { commentsArea } from './comments';
export { groupsArea } from './groups';
export { moderationArea } from './moderation';
export { notificationsArea } from './notifications';
export { peopleArea } from './people';
export { picturesArea } from './pictures';
export { postsArea } from './posts';
export { privacyArea } from './privacy';
export { regionsArea } from './regions';
export { searchArea } from './search';
export { seriesArea } from './series';
export { wasteArea } from './waste';
export { websiteArea } from './website';
