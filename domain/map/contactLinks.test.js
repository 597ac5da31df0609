import { getEmailUrl, getPhoneUrl } from './contactLinks.js';

test.each([
  ['04 65 71 00 01', 'tel:0465710001'],
  ['+33 (0)4 65 71 00 01', 'tel:+33465710001'],
  ['(0)4 65 71 00 01', 'tel:0465710001'],
])('dials %s as %s', (phone, expected) => {
  expect(getPhoneUrl(phone)).toBe(expected);
});

test('encodes the reserved characters of an e-mail address', () => {
  expect(getEmailUrl('a?bcc=b@example.com')).toBe('mailto:a%3Fbcc%3Db@example.com');
});
