import fc from 'fast-check';
import { paginateSections } from './paginateSections';

const columns = [{ label: 'Name' }, { label: 'Note' }];
const createSection = (rowCount, note = '') => ({
  heading: 'Harbour Bar',
  columns,
  rows: Array.from({ length: rowCount }, (_, index) => [`Person ${index}`, note]),
});

test('every row appears once and in order, and no table is empty', () => {
  const row = fc.tuple(fc.string(), fc.string({ maxLength: 400, size: 'max' }));
  const rows = fc.array(row, { maxLength: 80, size: 'max' });
  const sections = fc.array(fc.record({ columns: fc.constant(columns), rows }), { maxLength: 4 });

  fc.assert(
    fc.property(sections, (input) => {
      const tables = paginateSections(input).flat();
      expect(tables.flatMap((table) => table.rows)).toEqual(input.flatMap((item) => item.rows));
      expect(tables.every((table) => table.rows.length > 0)).toBe(true);
    }),
    { seed: 1, numRuns: 30 },
  );
});

test('a long section continues on the next page with its heading and columns', () => {
  const [, [table]] = paginateSections([createSection(60)]);

  expect(table).toMatchObject({ heading: 'Harbour Bar', columns, isContinued: true });
});

test('short sections share a page', () => {
  expect(paginateSections([createSection(3), createSection(3)])).toHaveLength(1);
});

test('rows that wrap take more pages', () => {
  const countPages = (note) => paginateSections([createSection(30, note)]).length;

  expect(countPages('Black shirt. '.repeat(20))).toBeGreaterThan(countPages('Black shirt.'));
});
