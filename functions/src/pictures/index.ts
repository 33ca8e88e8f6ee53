import type { Area } from '../core/area';
import { removePictures } from './pictures';
import { reportUploads, sweepUpload } from './uploads';

export const picturesArea: Area = {
  endpoints: [reportUploads],
  jobs: [removePictures, sweepUpload],
};
