import { fold, matcherFor, sortNaturally } from '../../domain/text.js';

test('folding drops case and accents, the stroke of ł too', () => {
  expect(fold('ŻÓŁKIEWSKIEGO')).toBe('zolkiewskiego');
});

test('a search takes its words in any order', () => {
  expect(matcherFor('avenue NORTH')(fold('North Avenue'))).toBe(true);
});

test('a search needs all of its words', () => {
  expect(matcherFor('north road')(fold('North Avenue'))).toBe(false);
});

test('names sort by their numbers, whatever their case', () => {
  const names = ['Room 10', 'room 2', 'Łazienka', 'Attic'];

  expect(sortNaturally(names, name => name)).toEqual([
    'Attic',
    'Łazienka',
    'room 2',
    'Room 10',
  ]);
});
