import type { Area } from '../core/area';
import { addKeyToDigest } from './steps/keyedDigests';

/** What a migration step leaves to the server. */
export const migrationsArea: Area = { endpoints: [], jobs: [addKeyToDigest] };
