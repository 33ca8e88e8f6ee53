import { setTimeout as pause } from 'node:timers/promises';
import { SECOND } from '@/domain/durations';
import { isDataCurrent } from './migrate';

/** Keeps a newly deployed server off the data until that has been migrated. */
export class MigrationGate {
  private hasOpened = false;

  /** Costs one read in the life of an instance, since data never gets older. */
  async isOpen(): Promise<boolean> {
    if (!this.hasOpened && (await isDataCurrent())) this.hasOpened = true;
    return this.hasOpened;
  }

  async untilOpen(): Promise<void> {
    while (!(await this.isOpen())) await pause(5 * SECOND);
  }
}
