import { t } from '../../i18n';
import { html, trustHtml } from '../../utils/html';
import { PRINT_METRICS } from './layOutSections';
import { paginateSections } from './paginateSections';

const { pageWidth, fontSize, lineHeight, cellPadding, headingHeight } = PRINT_METRICS;

const STYLES = trustHtml(`<style>
  @page { margin: 12mm; }
  * { box-sizing: border-box; }
  body {
    margin: 0; color: #000; background: #fff; -webkit-text-size-adjust: none;
    font: ${fontSize}pt/${lineHeight}pt Helvetica, Arial, sans-serif;
  }
  .list-page + .list-page { page-break-before: always; }
  .list-page header { display: flex; justify-content: space-between; gap: 12pt; padding-bottom: 4pt; }
  .list-page header p { margin: 2pt 0 0; color: #444; }
  .list-page header > p { white-space: nowrap; }
  .list-page h1 { margin: 0; font-size: 15pt; line-height: 18pt; }
  .list-page h2 {
    margin: 0; padding: 10pt ${cellPadding}pt 0; min-height: ${headingHeight}pt;
    font-size: 11pt; line-height: 14pt; page-break-after: avoid;
  }
  .list-page table { width: 100%; table-layout: fixed; border-collapse: collapse; }
  .list-page tbody { page-break-inside: avoid; border-bottom: 0.75pt solid #ccc; }
  .list-page th, .list-page td {
    padding: ${cellPadding}pt; text-align: left;
    vertical-align: top; white-space: pre-line; overflow-wrap: anywhere;
  }
  .list-page th { border-bottom: 0.75pt solid #000; }
  .list-page .detail { padding-top: 0; color: #333; }
  .list-page .right { text-align: right; }
  .list-page .center { text-align: center; }
  .list-page .right + .left { padding-left: ${3 * cellPadding}pt; }
</style>`);

function renderTable({ heading, columns, widths, blocks, isContinued }) {
  const alignments = columns.map(({ align }) => align ?? 'left');
  const renderLabel = ({ label }, index) => {
    const percentage = ((100 * widths[index]) / pageWidth).toFixed(2);
    return html`<th class="${alignments[index]}" style="width: ${percentage}%">${label}</th>`;
  };
  const renderCell = (cell, index) => html`<td class="${alignments[index]}">${cell}</td>`;
  const renderDetail = ({ label, text }) => {
    const cell = html`<td class="detail" colspan="${columns.length}"><i>${label}:</i> ${text}</td>`;
    return html`<tr>
      ${cell}
    </tr>`;
  };
  const renderBlock = ({ cells, details }) =>
    html`<tbody>
      <tr>
        ${cells.map(renderCell)}
      </tr>
      ${details.map(renderDetail)}
    </tbody>`;

  return html`
    ${heading && html`<h2>${isContinued ? t('printing.continued', { heading }) : heading}</h2>`}
    <table>
      <thead>
        <tr>
          ${columns.map(renderLabel)}
        </tr>
      </thead>
      ${blocks.map(renderBlock)}
    </table>
  `;
}

function renderPages({ title, subtitle, sections }) {
  return paginateSections(sections).map(
    (tables, index, pages) => html`
      <section class="list-page">
        <header>
          <div>
            <h1>${title}</h1>
            <p>${subtitle}</p>
          </div>
          <p>${t('printing.pageNumber', { number: index + 1, total: pages.length })}</p>
        </header>
        ${tables.length > 0 ? tables.map(renderTable) : html`<p>${t('printing.noRows')}</p>`}
      </section>
    `,
  );
}

/**
 * Returns a complete HTML page for `{title, subtitle, sections}`, or for `{title, bodyHtml}` where
 * `bodyHtml` comes from the `html` tag. A section is `{heading, columns: [{label, align}], rows}`,
 * and a row is an array of texts.
 */
export function renderDocument(printDocument) {
  return String(
    html`<!doctype html>
      <html lang="en">
        <head>
          <meta charset="utf-8" />
          <meta name="viewport" content="width=device-width, initial-scale=1" />
          <title>${printDocument.title}</title>
          ${STYLES}
        </head>
        <body>
          ${printDocument.bodyHtml ?? renderPages(printDocument)}
        </body>
      </html>`,
  );
}
