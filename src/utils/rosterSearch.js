import { normalizeSearch } from './search';

const WORD_SEPARATORS = /[\s\-'.,()]+/;

function splitWords(text) {
  return normalizeSearch(text).split(WORD_SEPARATORS).filter(Boolean);
}

/** Returns the item of GET /roster with a `searchKey`, in which a space precedes each word. */
export function addSearchKey(person) {
  return { ...person, searchKey: ` ${splitWords(person.display_name).join(' ')}` };
}

/** Takes people with a `searchKey`, and returns `{people, personByBadgeCode}` in name order. */
export function indexPeople(people) {
  const compareNames = ({ searchKey: first }, { searchKey: second }) =>
    Number(first > second) - Number(first < second);
  const badgeHolders = people.filter((person) => person.badge_code);
  return {
    people: [...people].sort(compareNames),
    personByBadgeCode: new Map(badgeHolders.map((person) => [person.badge_code, person])),
  };
}

/**
 * Returns at most `limit` people: the one whose badge code is exactly `text`, then those in whose
 * name each word of `text` starts a word.
 */
export function searchRoster({ people, personByBadgeCode }, text, limit) {
  const badgeHolder = personByBadgeCode.get(text.trim());
  const matches = badgeHolder ? [badgeHolder] : [];
  const terms = splitWords(text).map((word) => ` ${word}`);
  if (terms.length === 0) return matches;

  for (const person of people) {
    if (matches.length >= limit) break;
    const isMatch = terms.every((term) => person.searchKey.includes(term));
    if (isMatch && person !== badgeHolder) matches.push(person);
  }
  return matches;
}
