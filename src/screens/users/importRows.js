/** The icon and tone of each outcome, in the order in which the preview lists them. */
export const APPEARANCE_BY_OUTCOME = {
  error: { tone: 'error', icon: 'alert-circle' },
  updated: { tone: 'primary', icon: 'pencil' },
  new: { tone: 'success', icon: 'plus' },
  unchanged: { tone: 'neutral', icon: 'equal' },
};

const OUTCOMES = Object.keys(APPEARANCE_BY_OUTCOME);

export function countOutcomes(rows) {
  return Object.fromEntries(
    OUTCOMES.map((outcome) => [outcome, rows.filter((row) => row.outcome === outcome).length]),
  );
}

/** Orders rows by their need for attention: guessed accents, errors, warnings, then by outcome. */
export function sortRows(rows) {
  const getRank = (row) => {
    if (row.needs_name_check) return 0;
    if (row.error) return 1;
    return row.warnings ? 2 : 3 + OUTCOMES.indexOf(row.outcome);
  };
  return [...rows].sort(
    (first, second) => getRank(first) - getRank(second) || first.row_number - second.row_number,
  );
}
