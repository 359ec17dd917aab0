// Letters whose mark is part of the letter, which NFD does not split off.
const PLAIN_LETTERS = {
  ł: 'l',
  ø: 'o',
  đ: 'd',
  ð: 'd',
  ħ: 'h',
  ı: 'i',
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  þ: 'th',
};

/** Text as searches compare it: without case or accents. */
export const fold = text =>
  text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[łøđðħıßæœþ]/g, letter => PLAIN_LETTERS[letter]);

/** A test of whether folded text holds every word of the query. */
export const matcherFor = query => {
  const words = fold(query).split(/\s+/).filter(Boolean);
  return folded => words.every(word => folded.includes(word));
};

/** Text that sorts as people expect: Room 2 before Room 10. */
const naturalKey = text =>
  fold(text).replace(/\d+/g, digits => digits.padStart(12, '0'));

/** A sorted copy. Keys are made once a row, as Intl.Collator is slow on Hermes. */
export const sortNaturally = (rows, nameOf = row => row.name) =>
  rows
    .map(row => ({ row, key: naturalKey(nameOf(row)) }))
    .sort((a, b) => Number(a.key > b.key) - Number(a.key < b.key))
    .map(({ row }) => row);
