import * as fc from 'fast-check';
import { paginateSections } from './paginateSections';

const columns = [{ label: 'Name' }, { label: 'Note' }];
const createSection = (rowCount, note = '') => ({
  heading: 'Harbour Bar',
  columns,
  rows: Array.from({ length: rowCount }, (_, index) => [`Person ${index}`, note]),
});

test('every text appears once and in order, and no table is empty', () => {
  const row = fc.tuple(fc.string(), fc.string({ maxLength: 1500, size: 'max' }));
  const rows = fc.array(row, { maxLength: 40, size: 'max' });
  const sections = fc.array(fc.record({ columns: fc.constant(columns), rows }), { maxLength: 4 });

  fc.assert(
    fc.property(sections, (input) => {
      const tables = paginateSections(input).flat();
      const texts = tables
        .flatMap(({ blocks }) => blocks)
        .flatMap(({ cells, details }) => [...cells, ...details.map(({ text }) => text)]);
      expect(texts.join('')).toBe(input.flatMap((section) => section.rows.flat()).join(''));
      expect(tables.every(({ blocks }) => blocks.length > 0)).toBe(true);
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

test('a column of long text moves below its row', () => {
  const [[table]] = paginateSections([createSection(1, 'Black shirt. '.repeat(10))]);

  expect(table.blocks).toMatchObject([{ cells: ['Person 0'], details: [{ label: 'Note' }] }]);
});

test('the names of a shift of 500 continue on the next page', () => {
  expect(paginateSections([createSection(1, 'Noor Visser, '.repeat(500))])).toHaveLength(2);
});
