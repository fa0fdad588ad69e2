import { t } from '../../../i18n';
import { joinDetails } from '../../../utils/joinDetails';
import { formatDay, formatTime, formatZoneName } from '../../../utils/projectTime';
import { formatCell, listCells, sumCells } from './headcountCells';

/** The number of hours that fit the width of a page. */
const PRINTED_SLOT_COUNT = 8;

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
