import { sumField } from '../sumField';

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
    const slotCells = cellRows.map((cells) => cells[index]);
    return {
      phase,
      required: sumField(slotCells, 'required'),
      present: sumField(slotCells, 'present'),
      shortage: sumField(slotCells, 'shortage'),
    };
  });
}

export const isEmptyCell = (cell) => cell.required + cell.present === 0;

export function formatCell(cell) {
  if (isEmptyCell(cell)) return '–';
  return cell.phase === 'future' ? String(cell.required) : `${cell.present}/${cell.required}`;
}
