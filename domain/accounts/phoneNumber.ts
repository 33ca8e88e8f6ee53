/** An E.164 number as its owner would write it: 079 123 45 67. Other countries' stay as they are. */
export function formatNumber(phone: string): string {
  return phone.replace(/^\+41(\d\d)(\d{3})(\d\d)(\d\d)$/, '0$1\u00a0$2\u00a0$3\u00a0$4');
}

/** The last nine digits are the same in every spelling of a mobile number. */
export function isSameNumber(one: string, other: string): boolean {
  const ending = (phone: string): string => phone.replace(/\D/g, '').slice(-9);
  return ending(one) === ending(other);
}
