import { expect, test } from 'vitest';
import { convertMarkupToHtml } from './markup.ts';

test.each([
  ['a heading', '## Cover', '<h3>Cover</h3>'],
  ['indented paragraphs', '\n  One\n  Two', '<p>One</p><p>Two</p>'],
  ['a list', '- **a**\n- _b_', '<ul><li><b>a</b></li><li><i>b</i></li></ul>'],
  ['a table', '| DC |\n| 5 |', '<table><tr><th>DC</th></tr><tr><td>5</td></tr></table>'],
  ['HTML characters', 'a < b & c', '<p>a &lt; b &amp; c</p>'],
])('convertMarkupToHtml converts %s', (_description, markup, expected) => {
  expect(convertMarkupToHtml(markup)).toBe(expected);
});
