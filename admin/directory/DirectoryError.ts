/** A fault in the directory file or in a selection from it, worded for the operator. */
export class DirectoryError extends Error {
  constructor(cause: string, line?: number) {
    super(line === undefined ? cause : `Line ${line}: ${cause}`);
    this.name = 'DirectoryError';
  }
}
