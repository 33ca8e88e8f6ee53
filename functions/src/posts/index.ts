import type { Area } from '../core/area';
import { clearUpAfterPost, deletePost } from './deletePost';
import { markPost } from './markPost';
import { savePost } from './savePost';

export const postsArea: Area = {
  endpoints: [savePost, markPost, deletePost],
  jobs: [clearUpAfterPost],
};
