export { accountsArea } from './accounts';
export { commentsArea } from './comments';
export { notificationsArea } from './notifications';
export { picturesArea } from './pictures';
export { pollsArea } from './polls';
export { postsArea } from './posts';
