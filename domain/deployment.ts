/** Zurich: residents' data stays in Switzerland. */
export const SERVER_LOCATION = 'europe-west6';

/** Every date is shown and entered in the region's time, wherever the phone or server is. */
export const TIME_ZONE = 'Europe/Zurich';

/** A deployed function's address is this, a slash and its name. */
export function functionsOrigin(projectId: string): string {
  return `https://${SERVER_LOCATION}-${projectId}.cloudfunctions.net`;
}

/** Who runs an installation and answers for its data. The stores and the law demand both. */
export interface Operator {
  name: string;
  /** Where people write to, such as an e-mail address. */
  contact: string;
}

export function requireOperator(name = '', contact = ''): Operator {
  if (name.trim() && contact.trim()) return { name, contact };
  throw new Error(
    'This release names no operator. Set TILIA_OPERATOR_NAME and TILIA_OPERATOR_CONTACT, and release it again.',
  );
}
