import type { PostDocument } from '@/domain/documents';
import type { ServerServices } from '@/functions/src/core/services';

import type { SceneName } from '../artwork/scenes';
import type { DemoPerson } from './logins';
import type { Resident } from './resident';

/** What each part of the demo is written with. */
export interface Demo {
  services: ServerServices;
  people: Record<DemoPerson, Resident>;
  /** Stores drawings as that person's pictures, and returns their URLs. */
  pictures(owner: Resident, ...scenes: SceneName[]): Promise<string[]>;
  pdf(owner: Resident, heading: string, ...lines: string[]): Promise<PostDocument>;
}
