import { findMailAddress, findPhoneNumber } from './contact';

it.each([
  ['+44 7700 900123', '+447700900123'],
  ['+44 (0)7700 900-123', '+447700900123'],
  ['buyer123456@example.com, 07700 900123', '07700900123'],
  ['evenings only', null],
])('finds in "%s" the phone number %s', (text, expectedNumber) => {
  expect(findPhoneNumber(text)).toBe(expectedNumber);
});

it.each([
  ['07700 900123; <buyer@example.com>', 'buyer@example.com'],
  ['@buyer', null],
])('finds in "%s" the mail address %s', (text, expectedAddress) => {
  expect(findMailAddress(text)).toBe(expectedAddress);
});
