import { createTermKey } from './termIndex';

/** January to December: names, genitives, abbreviations and the Roman numeral, in all nine languages. */
const MONTH_TERMS = [
  'I jan january januar jänner janvier janv enero ene gennaio gen januari leden ledna januára styczeń stycznia sty',
  'II feb february februar février févr fév febrero febbraio februari únor února februára luty lutego lut',
  'III mar march märz mrz mars marzo březen března marec marca marzec',
  'IV apr april avril avr abril abr aprile duben dubna apríla kwiecień kwietnia kwi',
  'V may mai mayo maggio mag maj květen května mája',
  'VI jun june juni juin junio giugno giu červen června júna czerwiec czerwca cze',
  'VII jul july juli juillet juil julio luglio lug červenec července júla lipiec lipca lip',
  'VIII aug august août agosto ago augusti srpen srpna augusta sierpień sierpnia sie',
  'IX sep sept september septembre septiembre settembre set září septembra wrzesień września wrz',
  'X oct okt october oktober octobre octubre ottobre ott říjen října októbra październik października paź',
  'XI nov november novembre noviembre listopad listopadu novembra listopada lis',
  'XII dec dez december dezember décembre diciembre dic dicembre prosinec prosince decembra grudzień grudnia gru',
];

const MONTH_NUMBERS_BY_KEY = new Map(
  MONTH_TERMS.flatMap((terms, index) => terms.split(' ').map((term) => [createTermKey(term), index + 1] as const)),
);

export function findMonthNumber(word: string): number | undefined {
  return MONTH_NUMBERS_BY_KEY.get(createTermKey(word));
}
