import { buildHtml, serializeHtml } from './html';

it.each([
  ['markup characters', `<b>&"'`, '&#60;b&#62;&#38;&#34;&#39;'],
  ['control characters', 'a\u0000b\u001fc', 'abc'],
  ['a lone surrogate', 'a\ud83d 🐴', 'a 🐴'],
  ['a soft hyphen', 'Kauf\u00advertrag', 'Kaufvertrag'],
  ['other line breaks', 'a\r\nb\vc', 'a\nb\nc'],
  ['zero', 0, '0'],
  ['absent values', [null, false], ''],
  ['nested markup', [buildHtml`<i>${'<'}</i>`], '<i>&#60;</i>'],
] as const)('serializes %s', (_description, value, expectedContent) => {
  expect(serializeHtml(buildHtml`<p>${value}</p>`)).toBe(`<p>${expectedContent}</p>`);
});
