import { listTermParagraphs } from './termParagraphs';

it.each([
  ['1. The seller sells the horse.', '1.'],
  ['12)\tThe seller sells the horse.', '12)'],
])('separates the clause number of "%s"', (line, clauseNumber) => {
  expect(listTermParagraphs(line)).toEqual([{ clauseNumber, text: 'The seller sells the horse.' }]);
});

it.each(['The seller sells the horse.', '1. 3. 2026 is the handover date.', '1.500 EUR are due.'])(
  'finds no clause number in "%s"',
  (line) => {
    expect(listTermParagraphs(line)).toEqual([{ clauseNumber: null, text: line }]);
  },
);
