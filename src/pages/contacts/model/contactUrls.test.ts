import { buildCallUrl, buildEmailUrl, buildMessageUrl } from './contactUrls';

it.each([
  ['(905) 555-1234', 'tel:9055551234'],
  ['+44 (0)20 7946 0123', 'tel:+442079460123'],
  ['555 0100 ext. 12', 'tel:5550100,12'],
  ['555 0100x12', 'tel:5550100,12'],
  ['555 0100 (HOME) evenings', 'tel:5550100'],
  ['1-800-FLOWERS', 'tel:1800FLOWERS'],
  ['*100#', 'tel:*100%23'],
  ['０３－１２３４', 'tel:031234'],
])('dials %s as %s', (phone, expectedUrl) => {
  expect(buildCallUrl(phone)).toBe(expectedUrl);
});

it('leaves the extension out of a message', () => {
  expect(buildMessageUrl('555 0100 ext. 12')).toBe('sms:5550100');
});

it('keeps a query in an email address as text', () => {
  expect(buildEmailUrl('a@example.com?bcc=b')).toBe('mailto:a@example.com%3Fbcc%3Db');
});
