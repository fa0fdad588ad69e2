// Letters that Unicode does not decompose into a base letter and an accent.
const BASE_LETTERS = {
  ł: 'l',
  ø: 'o',
  đ: 'd',
  ð: 'd',
  ħ: 'h',
  ı: 'i',
  æ: 'ae',
  œ: 'oe',
  ß: 'ss',
  þ: 'th',
  '’': "'",
};

/** Folds case and accents like the SQL function normalize_search, so "lukasz" finds "Łukasz". */
export function normalizeSearch(text) {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[łøđðħıæœßþ’]/g, (letter) => BASE_LETTERS[letter])
    .trim();
}
