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

const { pageWidth, characterWidth, cellPadding } = PRINT_METRICS;
// A column up to this many characters, such as a time range, is never narrowed to wrap.
const MAX_UNWRAPPED_LENGTH = 16;
const MAX_COLUMN_LENGTH = 40;
// A column with longer text, such as notes, is printed below its row at full width.
const MAX_CELL_LENGTH = 80;
// Matches at most ten lines of about 100 characters, so that each part fits a page. A line ends
// after a comma where it can, which keeps a name whole, and otherwise after a word.
const DETAIL_PART_PATTERN = /(?:[^\n]{1,100}(?:, |\n|$)|[^\n]{1,100} |[^\n]{100}|\n){1,10}/g;

export const sum = (values) => values.reduce((total, value) => total + value, 0);
const toText = (cell) => String(cell ?? '');

function scaleToPage(widths) {
  const factor = pageWidth / sum(widths);
  return widths.map((width) => width * factor);
}

function calculateWidths(lengths) {
  const toWidth = (length, maxLength) =>
    (Math.min(length, maxLength) + 1) * characterWidth + 2 * cellPadding;
  const preferredWidths = lengths.map((length) => toWidth(length, MAX_COLUMN_LENGTH));
  const minimumWidths = lengths.map((length) => toWidth(length, MAX_UNWRAPPED_LENGTH));

  if (sum(preferredWidths) <= pageWidth) return scaleToPage(preferredWidths);
  if (sum(minimumWidths) >= pageWidth) return scaleToPage(minimumWidths);
  const share = (pageWidth - sum(minimumWidths)) / (sum(preferredWidths) - sum(minimumWidths));
  return minimumWidths.map((width, index) => width + (preferredWidths[index] - width) * share);
}

function layOutColumns(columns, rows) {
  const measured = columns.map((column, index) => {
    const cellLength = rows.reduce((length, row) => Math.max(length, toText(row[index]).length), 0);
    // An empty column is for handwriting, such as a signature.
    const length = Math.max(cellLength || MAX_UNWRAPPED_LENGTH, column.label.length);
    return { ...column, index, length, isDetail: index > 0 && length > MAX_CELL_LENGTH };
  });
  const tableColumns = measured.filter(({ isDetail }) => !isDetail);
  return {
    columns: tableColumns,
    detailColumns: measured.filter(({ isDetail }) => isDetail),
    widths: calculateWidths(tableColumns.map(({ length }) => length)),
  };
}

/** Returns one block, and one more for each further part of a long detail. */
function createBlocks(row, { columns, detailColumns }) {
  const blocks = [{ cells: columns.map(({ index }) => toText(row[index])), details: [] }];
  for (const { label, index } of detailColumns) {
    (toText(row[index]).match(DETAIL_PART_PATTERN) ?? []).forEach((text, partIndex) => {
      if (partIndex > 0) blocks.push({ cells: [], details: [] });
      blocks[blocks.length - 1].details.push({ label, text });
    });
  }
  return blocks;
}

/**
 * Returns each section as `{heading, columns, widths, blocks}`. A block, `{cells, details}`, stays
 * on one page. Sections with the same columns get the same layout.
 */
export function layOutSections(sections) {
  const getKey = ({ columns }) => columns.map(({ label }) => label).join('\n');
  const layoutByKey = new Map();
  return sections.map((section) => {
    const key = getKey(section);
    if (!layoutByKey.has(key)) {
      const rows = sections.filter((other) => getKey(other) === key).flatMap(({ rows }) => rows);
      layoutByKey.set(key, layOutColumns(section.columns, rows));
    }
    const layout = layoutByKey.get(key);
    const blocks = section.rows.flatMap((row) => createBlocks(row, layout));
    return { heading: section.heading, columns: layout.columns, widths: layout.widths, blocks };
  });
}
