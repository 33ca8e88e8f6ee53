import { postalCode, verifyCodeCall } from '@/domain/accounts/signIn';
import { websiteUrl } from '@/domain/groups/websiteUrl';
import { parsePrice } from '@/domain/market/price';

test.each(['\uFE0D', '\u200E', '\u2060', '\u00AD'])(
  'an invisible %j spoils no pasted number or address',
  (mark) => {
    const pasted = (text) => mark + [...text].join(mark) + mark;
    expect(postalCode.parse(pasted('4710'))).toBe('4710');
    expect(verifyCodeCall.input.shape.code.parse(pasted('123456'))).toBe('123456');
    expect(parsePrice(pasted('12.50'))).toBe(1250);
    expect(websiteUrl.parse(pasted('example.ch'))).toBe('https://example.ch');
  },
);
