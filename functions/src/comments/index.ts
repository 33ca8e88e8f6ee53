import type { Area } from '../core/area';
import { deleteComment } from './deleteComment';
import { saveComment } from './saveComment';

export const commentsArea: Area = { endpoints: [saveComment, deleteComment], jobs: [] };
