import type { Area } from '../core/area';
import { removePictures } from './pictures';

export const picturesArea: Area = { endpoints: [], jobs: [removePictures] };
