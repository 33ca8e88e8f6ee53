import type { Area } from '../core/area';
import { removePicture } from './pictures';
import { reportUploads, sweepUpload } from './uploads';

export const picturesArea: Area = {
  endpoints: [reportUploads],
  jobs: [removePicture, sweepUpload],
};
