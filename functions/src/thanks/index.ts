import type { Area } from '../core/area';
import { thankPost } from './thankPost';

export const thanksArea: Area = { endpoints: [thankPost], jobs: [] };
