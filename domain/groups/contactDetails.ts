import { line, paragraphs } from '../fields';
import { splitAtLinks } from '../links';
import { withoutInvisible } from '../text';

export const CONTACT_FIELDS = ['openingHours', 'address', 'phone', 'email'] as const;
export type ContactField = (typeof CONTACT_FIELDS)[number];

/** How to reach a group outside the app. Each is kept as it was written. */
export type ContactDetails = Partial<Record<ContactField, string | null>>;

export const CONTACT_LIMITS = { openingHours: 400, address: 200, phone: 40, email: 200 };

/** Where a text leads that holds one phone number or address, and no second. */
export function onlyLinkIn(text: string): string | undefined {
  const links = splitAtLinks(text).flatMap(({ href }) => href ?? []);
  return links.length === 1 ? links[0] : undefined;
}

const isEmptyOr = (scheme: string) => (text: string) =>
  text === '' || onlyLinkIn(text)?.startsWith(scheme);

export const contactFields = {
  openingHours: paragraphs(CONTACT_LIMITS.openingHours),
  address: paragraphs(CONTACT_LIMITS.address),
  phone: line(CONTACT_LIMITS.phone)
    .overwrite(withoutInvisible)
    .refine(isEmptyOr('tel:'), 'contactPhoneInvalid'),
  email: line(CONTACT_LIMITS.email)
    .overwrite(withoutInvisible)
    .overwrite((text) => text.replace(/^mailto:/i, ''))
    .refine(isEmptyOr('mailto:'), 'emailInvalid'),
};

export function mapContactFields<Value>(
  valueOf: (field: ContactField) => Value,
): Record<ContactField, Value> {
  const entries = CONTACT_FIELDS.map((field) => [field, valueOf(field)]);
  return Object.fromEntries(entries);
}
