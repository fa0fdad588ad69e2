// WebKit, which renders for iOS, does not repeat a table's header after a page break. Tables are
// therefore split into pages here, from an estimate of their height.
import { layOutSections, PRINT_METRICS, sum } from './layOutSections';

const { pageWidth, pageHeight, characterWidth, lineHeight, cellPadding, headingHeight } =
  PRINT_METRICS;
const BORDER_WIDTH = 0.75;

function countWrappedLines(paragraph, lineLength) {
  let lineCount = 1;
  let usedLength = -1;
  for (const word of paragraph.split(' ')) {
    if (usedLength > 0 && usedLength + 1 + word.length > lineLength) {
      lineCount += 1;
      usedLength = -1;
    }
    usedLength += 1 + word.length;
    for (; usedLength > lineLength; usedLength -= lineLength) lineCount += 1;
  }
  return lineCount;
}

function estimateCellHeight(text, width) {
  const lineLength = Math.max(1, Math.floor((width - 2 * cellPadding) / characterWidth));
  const lineCount = sum(text.split('\n').map((line) => countWrappedLines(line, lineLength)));
  return lineCount * lineHeight + 2 * cellPadding;
}

function estimateBlockHeight({ cells, details }, widths) {
  const cellHeights = cells.map((text, index) => estimateCellHeight(text, widths[index]));
  const detailHeights = details.map(({ label, text }) =>
    estimateCellHeight(`${label} ${text}`, pageWidth),
  );
  return Math.max(0, ...cellHeights) + sum(detailHeights) + BORDER_WIDTH;
}

/**
 * Returns pages, each a list of tables: parts of the results of layOutSections, with `isContinued`.
 * Sections without rows are left out.
 */
export function paginateSections(sections) {
  const pages = [[]];
  let usedHeight = 0;

  for (const section of layOutSections(sections)) {
    const labels = { cells: section.columns.map(({ label }) => label), details: [] };
    const headerHeight =
      (section.heading ? headingHeight : 0) + estimateBlockHeight(labels, section.widths);
    let table = null;

    section.blocks.forEach((block, blockIndex) => {
      const height = estimateBlockHeight(block, section.widths);
      if (usedHeight > 0 && usedHeight + height + (table ? 0 : headerHeight) > pageHeight) {
        pages.push([]);
        usedHeight = 0;
        table = null;
      }
      if (!table) {
        table = { ...section, blocks: [], isContinued: blockIndex > 0 };
        pages[pages.length - 1].push(table);
        usedHeight += headerHeight;
      }
      table.blocks.push(block);
      usedHeight += height;
    });
  }
  return pages;
}
