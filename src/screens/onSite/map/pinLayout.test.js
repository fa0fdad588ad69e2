import * as fc from 'fast-check';
import { isOverlapping, layOutPins } from './pinLayout';

const MAP_SIZE = { width: 390, height: 440 };

function createPost({ x, y, required = 2 }, index) {
  return {
    id: index,
    name: `Bar ${index}`,
    map_x: x,
    map_y: y,
    required,
    present_count: 1,
    users: [],
  };
}

const createGrid = () =>
  Array.from({ length: 120 }, (_, index) =>
    createPost({ x: (index % 10) / 10, y: Math.floor(index / 10) / 12 }, index),
  );

test('no label or count covers another pin', () => {
  const fraction = fc.integer({ min: 0, max: 1000 }).map((value) => value / 1000);
  const positions = fc.array(fc.record({ x: fraction, y: fraction, required: fc.nat(500) }), {
    maxLength: 120,
    size: 'max',
  });

  fc.assert(
    fc.property(positions, (items) => {
      const boxes = layOutPins(items.map(createPost), MAP_SIZE).map((pin) => pin.box);
      return boxes.every(
        (box) =>
          box.kind === 'dot' || boxes.every((other) => other === box || !isOverlapping(box, other)),
      );
    }),
    { seed: 1, numRuns: 30 },
  );
});

test('zoomed in, each of 120 posts has its name', () => {
  const pins = layOutPins(createGrid(), { width: MAP_SIZE.width * 8, height: MAP_SIZE.height * 8 });

  expect(pins.filter((pin) => pin.box.kind === 'label')).toHaveLength(120);
});

test('the selected post has its name on a crowded map', () => {
  const pins = layOutPins(createGrid(), MAP_SIZE, 55);

  expect(pins.find((pin) => pin.post.id === 55).box.kind).toBe('label');
});
