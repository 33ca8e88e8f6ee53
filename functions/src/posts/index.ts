import type { Area } from '../core/area';
import { leaveLists } from '../postBase/settling';
import { clearUpAfterPosts, deletePost } from './deletePost';
import { firstPosts } from './firstPosts';
import { withdrawNotifications } from './hiddenPosts';
import { markPost } from './markPost';
import { pinPost } from './pinPost';
import { ALL_POST_AREAS } from './postAreas';
import { reviewNotifications } from './reviewNotifications';
import { savePost } from './savePost';
import { followSchedule } from './schedule';
import { thankPost } from './thankPost';

export const postsArea: Area = {
  endpoints: [
    firstPosts,
    savePost,
    markPost,
    pinPost,
    deletePost,
    thankPost,
    ...ALL_POST_AREAS.flatMap(({ endpoints = [] }) => endpoints),
  ],
  jobs: [
    clearUpAfterPosts,
    withdrawNotifications,
    followSchedule,
    reviewNotifications,
    leaveLists,
    ...ALL_POST_AREAS.flatMap(({ jobs = [] }) => jobs),
  ],
};
