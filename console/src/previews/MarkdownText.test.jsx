import { renderToStaticMarkup } from 'react-dom/server';
import { expect, test } from 'vitest';

import MarkdownText from './MarkdownText';

test('HTML in a text is displayed as text', () => {
  expect(renderToStaticMarkup(<MarkdownText text="a <b>b</b>" />)).toContain(
    'a &lt;b&gt;b&lt;/b&gt;',
  );
});

test('a Markdown link or image leaves no address', () => {
  const text = '[a](https://example.com) ![b](https://example.com/b.png)';

  expect(renderToStaticMarkup(<MarkdownText text={text} />)).not.toContain('example.com');
});
