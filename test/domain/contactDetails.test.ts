import { contactFields, onlyLinkIn } from '@/domain/groups/contactDetails';

function outcomeOf(field, typed) {
  const { data, error } = contactFields[field].safeParse(typed);
  return error?.issues[0].message ?? onlyLinkIn(data);
}

test.each([
  ['phone', '062 386 76 76', 'tel:+41623867676'],
  ['phone', '\u202a+41 (0)62 386\u00a076 76\u202c', 'tel:+41623867676'],
  ['phone', 'Tel. 062/386 76 76', 'tel:+41623867676'],
  ['phone', '386 76 76', 'contactPhoneInvalid'],
  ['phone', '062 386 76 76 oder 079 123 45 67', 'contactPhoneInvalid'],
  ['phone', 'www.example.ch', 'contactPhoneInvalid'],
  ['phone', ' ', undefined],
  ['email', ' info@example.ch ', 'mailto:info@example.ch'],
  ['email', 'mailto:info@example.ch', 'mailto:info@example.ch'],
  ['email', 'info(at)example.ch', 'emailInvalid'],
  ['email', 'a@example.ch, b@example.ch', 'emailInvalid'],
])('the %s "%s" gives %s', (field, typed, expected) => {
  expect(outcomeOf(field, typed)).toBe(expected);
});
