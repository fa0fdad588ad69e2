// WebKit, which renders for iOS, does not repeat a table's header after a page break. Tables are
// therefore split into pages here, from an estimate of their height.

/** Lengths in points. The page is the area that fits both A4 and US Letter within the margins. */
export const PRINT_METRICS = {
  pageWidth: 490,
  pageHeight: 650,
  fontSize: 9,
  characterWidth: 4.9,
  lineHeight: 12,
  cellPadding: 3,
  headingHeight: 28,
};

const { pageWidth, pageHeight, characterWidth, lineHeight, cellPadding, headingHeight } =
  PRINT_METRICS;
// A column up to this many characters, such as a time range, is never narrowed to wrap.
const MAX_UNWRAPPED_LENGTH = 16;
const MAX_COLUMN_LENGTH = 40;

const toText = (cell) => String(cell ?? '');
const sum = (values) => values.reduce((total, value) => total + value, 0);

/** Returns the width of each column. Sections with the same columns get the same widths. */
function calculateColumnWidths(columns, rows) {
  const lengths = columns.map(({ label }, index) =>
    rows.reduce((length, row) => Math.max(length, toText(row[index]).length), label.length),
  );
  const toWidth = (length, maxLength) =>
    (Math.min(length, maxLength) + 1) * characterWidth + 2 * cellPadding;
  const preferredWidths = lengths.map((length) => toWidth(length, MAX_COLUMN_LENGTH));
  const minimumWidths = lengths.map((length) => toWidth(length, MAX_UNWRAPPED_LENGTH));

  if (sum(preferredWidths) <= pageWidth) return scaleToPage(preferredWidths);
  if (sum(minimumWidths) >= pageWidth) return scaleToPage(minimumWidths);
  const share = (pageWidth - sum(minimumWidths)) / (sum(preferredWidths) - sum(minimumWidths));
  return minimumWidths.map((width, index) => width + (preferredWidths[index] - width) * share);
}

function scaleToPage(widths) {
  const factor = pageWidth / sum(widths);
  return widths.map((width) => width * factor);
}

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

function estimateRowHeight(cells, widths) {
  const lineCounts = widths.map((width, index) => {
    const lineLength = Math.max(1, Math.floor((width - 2 * cellPadding) / characterWidth));
    const paragraphs = toText(cells[index]).split('\n');
    return sum(paragraphs.map((paragraph) => countWrappedLines(paragraph, lineLength)));
  });
  const borderWidth = 0.75;
  return Math.max(...lineCounts) * lineHeight + 2 * cellPadding + borderWidth;
}

function createWidthLookup(sections) {
  const getKey = ({ columns }) => columns.map(({ label }) => label).join('\n');
  const widthsByKey = new Map();
  return (section) => {
    const key = getKey(section);
    if (!widthsByKey.has(key)) {
      const rows = sections.filter((other) => getKey(other) === key).flatMap(({ rows }) => rows);
      widthsByKey.set(key, calculateColumnWidths(section.columns, rows));
    }
    return widthsByKey.get(key);
  };
}

/**
 * Returns pages, each a list of tables `{heading, columns, widths, rows, isContinued}`. Sections
 * without rows are left out.
 */
export function paginateSections(sections) {
  const getWidths = createWidthLookup(sections);
  const pages = [[]];
  let usedHeight = 0;

  for (const section of sections) {
    const widths = getWidths(section);
    const labels = section.columns.map(({ label }) => label);
    const headerHeight = (section.heading ? headingHeight : 0) + estimateRowHeight(labels, widths);
    let table = null;

    section.rows.forEach((row, rowIndex) => {
      const rowHeight = estimateRowHeight(row, widths);
      if (usedHeight > 0 && usedHeight + rowHeight + (table ? 0 : headerHeight) > pageHeight) {
        pages.push([]);
        usedHeight = 0;
        table = null;
      }
      if (!table) {
        table = { ...section, widths, rows: [], isContinued: rowIndex > 0 };
        pages[pages.length - 1].push(table);
        usedHeight += headerHeight;
      }
      table.rows.push(row);
      usedHeight += rowHeight;
    });
  }
  return pages;
}
