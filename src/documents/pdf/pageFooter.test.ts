import { serializeHtml } from './html';
import { renderPageFooterStyles } from './pageFooter';

it.each([
  ['Foal record · Šárka', 'Foal record · Šárka'],
  ["D'Artagnan", 'D\\27 Artagnan'],
  ['</style>', '\\3c /style\\3e '],
  ['A\\B', 'A\\5c B'],
])('writes the reference %s as a CSS string', (reference, expectedContent) => {
  expect(serializeHtml(renderPageFooterStyles(reference))).toContain(`content: '${expectedContent}';`);
});
