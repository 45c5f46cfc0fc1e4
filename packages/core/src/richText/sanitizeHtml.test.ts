import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { convertHtmlToText, convertTextToHtml, sanitizeHtml } from './index.ts';

const ALLOWED_TAG_PATTERN =
  /<\/?(h[123]|p|br|b|i|ul|ol|li|blockquote|table|tr|th|td)>|<table class="stats">/g;

const tagNames = fc.constantFrom(
  ...'p b em ul ol li table tr td th h1 h5 blockquote br script img a div caption'.split(' '),
);
const htmlFragments = fc
  .array(
    fc.oneof(
      tagNames.map((tagName) => `<${tagName} onclick="run()">`),
      tagNames.map((tagName) => `</${tagName}>`),
      fc.constantFrom('&lt;', '&amp;', ' ', '\n', '<table class="stats">'),
      fc.string(),
    ),
    { maxLength: 40, size: 'max' },
  )
  .map((parts) => parts.join(''));

test.each([
  ['a script with its content', '<p>Hi<script>alert(1)</script></p>', '<p>Hi</p>'],
  ['attributes', '<p style="color:red" onclick="run()">Hi</p>', '<p>Hi</p>'],
  ['an image', '<p>Hi<img src="x" onerror="run()"></p>', '<p>Hi</p>'],
  ['a link’s address', '<a href="javascript:run()">Hi</a>', '<p>Hi</p>'],
  ['a comment', '<p>Hi<!-- the butler did it --></p>', '<p>Hi</p>'],
  ['empty paragraphs', '<p> </p><br><p>Hi</p>', '<p>Hi</p>'],
])('sanitizeHtml removes %s', (_description, html, expected) => {
  expect(sanitizeHtml(html)).toBe(expected);
});

test.each([
  ['headings', '<h1>One</h1><h3>Three</h3>'],
  ['nested styles', '<p>A <b>bold</b> <b><i>claim</i></b><br>indeed</p>'],
  ['nested lists', '<ol><li>One<ul><li>Inner</li></ul></li><li>Two</li></ol>'],
  ['adjacent numbered lists', '<ol><li>One</li></ol><ol><li>One again</li></ol>'],
  ['quotes', '<blockquote>Turn back.</blockquote>'],
  ['tables', '<table><tr><th>d6</th><th>Weather</th></tr><tr><td>1</td><td>Fog</td></tr></table>'],
])('sanitizeHtml keeps %s', (_description, html) => {
  expect(sanitizeHtml(html)).toBe(html);
});

test('sanitizeHtml reads an editor’s indented document like a clean one', () => {
  const html =
    '\ufeff<html>\r\n<UL>\r\n  <li><p><STRONG>Rope</STRONG></p></li>\r\n</UL>\r\n</html>';

  expect(sanitizeHtml(html)).toBe('<ul><li><b>Rope</b></li></ul>');
});

test('sanitizeHtml pads a short table row', () => {
  expect(sanitizeHtml('<table><tbody><tr><td>A<td>B<tr><td>C</table>')).toBe(
    '<table><tr><td>A</td><td>B</td></tr><tr><td>C</td><td></td></tr></table>',
  );
});

test('sanitizeHtml refuses nesting beyond its limit', () => {
  expect(() => sanitizeHtml('<div>'.repeat(5000))).toThrow('too many layers of formatting');
});

test('sanitizeHtml emits only allow-listed tags', () => {
  fc.assert(
    fc.property(htmlFragments, (html) => {
      expect(sanitizeHtml(html).replace(ALLOWED_TAG_PATTERN, '')).not.toMatch(/[<>]/);
    }),
  );
});

test('sanitizeHtml keeps the text that was parsed', () => {
  fc.assert(
    fc.property(htmlFragments, (html) => {
      expect(convertHtmlToText(sanitizeHtml(html))).toBe(convertHtmlToText(html));
    }),
  );
});

test('markup in plain text stays text', () => {
  const html = convertTextToHtml('<b>5</b> < 7 &amp; more\r\nNext');

  expect(convertHtmlToText(html)).toBe('<b>5</b> < 7 &amp; more\nNext');
});
