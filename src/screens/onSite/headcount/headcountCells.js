import { t } from '../../../i18n';
import { joinDetails } from '../../../utils/joinDetails';
import { formatDay, formatTime, formatZoneName } from '../../../utils/projectTime';

/** The number of hours that fit the width of a page. */
const PRINTED_SLOT_COUNT = 8;

/** Returns the cells of a HeadcountRow: `{phase, required, present, shortage}` for each slot. */
export function listCells(row, slots) {
  return slots.map(({ phase }, index) => ({
    phase,
    required: row.required[index],
    present: row.present[index],
    shortage: phase === 'future' ? 0 : Math.max(0, row.required[index] - row.present[index]),
  }));
}

/** A surplus at one post does not make up for a shortage at another. */
export function sumCells(cellRows, slots) {
  return slots.map(({ phase }, index) => {
    const sumField = (name) => cellRows.reduce((sum, cells) => sum + cells[index][name], 0);
    return {
      phase,
      required: sumField('required'),
      present: sumField('present'),
      shortage: sumField('shortage'),
    };
  });
}

export const isEmptyCell = (cell) => cell.required + cell.present === 0;

export function formatCell(cell) {
  if (isEmptyCell(cell)) return '–';
  return cell.phase === 'future' ? String(cell.required) : `${cell.present}/${cell.required}`;
}

export function createHeadcountDocument(
  { slots, rows },
  { day, filterLabels },
  { project, postById, timeZone },
) {
  const cellRows = rows.map((row) => listCells(row, slots));
  const formatPrintedCell = (cell) =>
    formatCell(cell) + (cell.shortage > 0 ? `\n−${cell.shortage}` : '');
  const slotColumns = slots.map((slot) => ({
    label: formatTime(slot.starts_at, timeZone),
    align: 'center',
  }));
  const postRows = rows.map((row, index) => [
    postById.get(row.post_id)?.name,
    ...cellRows[index].map(formatPrintedCell),
  ]);
  const totalRow = [
    t('onSite.headcount.total'),
    ...sumCells(cellRows, slots).map(formatPrintedCell),
  ];
  const sectionStarts = slots
    .map((_, index) => index)
    .filter((index) => index % PRINTED_SLOT_COUNT === 0);
  const sliceColumns = ([first, ...others], start) => [
    first,
    ...others.slice(start, start + PRINTED_SLOT_COUNT),
  ];

  return {
    title: t('onSite.headcount.printTitle'),
    subtitle: joinDetails(
      project.name,
      formatDay(day),
      ...filterLabels,
      formatZoneName(timeZone),
      t('onSite.headcount.legend'),
    ),
    sections: sectionStarts.map((start) => ({
      columns: sliceColumns([{ label: t('onSite.headcount.post') }, ...slotColumns], start),
      rows: [...postRows, totalRow].map((row) => sliceColumns(row, start)),
    })),
  };
}
