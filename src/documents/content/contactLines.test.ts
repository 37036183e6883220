import { formatContactLines } from './contactLines';

it.each([
  ['+44 7700 900101, buyer.a@example.com', '+44 7700 900101\nbuyer.a@example.com'],
  ['+44 7700 900101 buyer.a@example.com', '+44 7700 900101\nbuyer.a@example.com'],
  ['a@example.com;b@example.com', 'a@example.com\nb@example.com'],
])('starts a new line at the mail address in "%s"', (contact, expected) => {
  expect(formatContactLines(contact)).toBe(expected);
});

it.each(['+44 7700 900101, evenings only', 'buyer.a@example.com', null])('leaves %p unchanged', (contact) => {
  expect(formatContactLines(contact)).toBe(contact);
});
