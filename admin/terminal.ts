import type { Project } from './connect';

/** What each command works with. */
export interface Terminal {
  print(line: string): void;
  /** Opens the database, if its data is current. A command that needs none never calls it. */
  connect(): Promise<void>;
  /** Opens the database, whatever the version of its data. */
  connectAsIs(): Promise<Project>;
}
