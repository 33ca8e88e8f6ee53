import type { Area } from '../core/area';
import { clearUpAfterPost, deletePost } from './deletePost';
import { markPost } from './markPost';
import { savePost } from './savePost';
import { thankPost } from './thankPost';

export const postsArea: Area = {
  endpoints: [savePost, markPost, deletePost, thankPost],
  jobs: [clearUpAfterPost],
};
