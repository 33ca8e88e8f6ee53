/** What each command works with. */
export interface Terminal {
  print(line: string): void;
  /** Opens the database. A command that can do without one never calls it. */
  connect(): Promise<void>;
}
