import type { Area } from '../core/area';
import { clearUpAfterPost, deletePost } from './deletePost';
import { savePost } from './savePost';

export const postsArea: Area = { endpoints: [savePost, deletePost], jobs: [clearUpAfterPost] };
