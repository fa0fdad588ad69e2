import { html } from './html';

test('text is escaped in content and in attributes', () => {
  const text = `<b>"R&D's"</b>`;
  const escaped = '&lt;b&gt;&quot;R&amp;D&#39;s&quot;&lt;/b&gt;';

  expect(String(html`<p title="${text}">${text}</p>`)).toBe(`<p title="${escaped}">${escaped}</p>`);
});

test('nested templates are escaped only once', () => {
  const items = ['<', '&'].map((text) => html`<i>${text}</i>`);

  expect(String(html`<p>${items}</p>`)).toBe('<p><i>&lt;</i><i>&amp;</i></p>');
});

test('absent values are left out, and zero is kept', () => {
  expect(String(html`${null}${undefined}${false}${0}`)).toBe('0');
});
