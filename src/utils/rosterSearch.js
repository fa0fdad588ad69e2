import { normalizeSearch } from './search';

const WORD_SEPARATORS = /[\s\-'.,()]+/;

function splitWords(text) {
  return normalizeSearch(text).split(WORD_SEPARATORS).filter(Boolean);
}

/** Returns the item of GET /roster with a `searchKey`, in which a space precedes each word. */
export function addSearchKey(person) {
  return { ...person, searchKey: ` ${splitWords(person.display_name).join(' ')}` };
}

function groupByInitial(people) {
  const peopleByInitial = new Map();
  for (const person of people) {
    for (const word of person.searchKey.trimStart().split(' ')) {
      if (!peopleByInitial.has(word[0])) peopleByInitial.set(word[0], []);
      const group = peopleByInitial.get(word[0]);
      if (group.at(-1) !== person) group.push(person);
    }
  }
  return peopleByInitial;
}

/** Takes people with a `searchKey`, and returns the directory that searchRoster reads. */
export function indexPeople(people) {
  const compareNames = ({ searchKey: first }, { searchKey: second }) =>
    Number(first > second) - Number(first < second);
  const badgeHolders = people.filter((person) => person.badge_code);
  const sortedPeople = [...people].sort(compareNames);
  return {
    people: sortedPeople,
    peopleByInitial: groupByInitial(sortedPeople),
    personByBadgeCode: new Map(badgeHolders.map((person) => [person.badge_code, person])),
  };
}

/**
 * Returns at most `limit` people: the one whose badge code is exactly `text`, then those in whose
 * name each word of `text` starts a word.
 */
export function searchRoster({ peopleByInitial, personByBadgeCode }, text, limit) {
  const badgeHolder = personByBadgeCode.get(text.trim());
  const matches = badgeHolder ? [badgeHolder] : [];
  const words = splitWords(text);
  const terms = words.map((word) => ` ${word}`);
  // A match is in the group of every word's initial, so only the smallest group is read.
  const [candidates = []] = words
    .map((word) => peopleByInitial.get(word[0]) ?? [])
    .sort((first, second) => first.length - second.length);

  for (const person of candidates) {
    if (matches.length >= limit) break;
    const isMatch = terms.every((term) => person.searchKey.includes(term));
    if (isMatch && person !== badgeHolder) matches.push(person);
  }
  return matches;
}
