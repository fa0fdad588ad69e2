import { addSearchKey, indexPeople, searchRoster } from './rosterSearch';

const directory = indexPeople(
  [
    { display_name: 'Zoë Smit', badge_code: '00417' },
    { display_name: 'Anne-Marie de Smet', badge_code: '417-B' },
    { display_name: 'Łukasz Wiśniewski' },
    { display_name: "Søren O'Brien", badge_code: 'SM' },
  ].map(addSearchKey),
);

test.each([
  ['zoe', ['Zoë Smit']],
  ['lukasz', ['Łukasz Wiśniewski']],
  ['soren', ["Søren O'Brien"]],
  ['o’brien', ["Søren O'Brien"]],
  ['marie', ['Anne-Marie de Smet']],
  ['smit zo', ['Zoë Smit']],
  ['sm', ['Anne-Marie de Smet', 'Zoë Smit']],
  ['SM', ["Søren O'Brien", 'Anne-Marie de Smet', 'Zoë Smit']],
  [' 00417 ', ['Zoë Smit']],
  ['417', []],
  ['0041', []],
  [' - ', []],
])('searching %p finds %p', (text, expectedNames) => {
  expect(searchRoster(directory, text, 10).map((person) => person.display_name)).toEqual(
    expectedNames,
  );
});
