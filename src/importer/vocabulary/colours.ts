import type { CoatColour } from '@/models/horses/coatColours';
import type { Language } from '@/models/settings/settings';

import { createTermIndex, createTermKey, findUniqueValue } from './termIndex';

const COLOUR_INDEX = createTermIndex<CoatColour>({
  bay: {
    cs: 'hnědák, hnědka, hnědá, hnědý',
    sk: 'hnedák, hnedka, hnedá, hnedý',
    en: 'bay',
    de: 'Brauner, Braune, braun',
    fr: 'bai, baie',
    es: 'castaño, castaña',
    it: 'baio, baia',
    pl: 'gniady, gniada',
    sv: 'brun',
  },
  darkBay: {
    cs: 'tmavý hnědák, tmavá hnědka',
    sk: 'tmavý hnedák, tmavá hnedka',
    en: 'dark bay',
    de: 'Dunkelbrauner, Dunkelbraune, dunkelbraun',
    fr: 'bai foncé, baie foncée, bai brun, baie brune',
    es: 'castaño oscuro, castaña oscura',
    it: 'baio oscuro, baia oscura, baio scuro, baia scura',
    pl: 'ciemnogniady, ciemnogniada',
    sv: 'mörkbrun',
  },
  chestnut: {
    cs: 'ryzák, ryzka',
    sk: 'ryšiak, ryšavka, ryška',
    en: 'chestnut, chesnut, sorrel',
    de: 'Fuchs, Fuchsstute',
    fr: 'alezan, alezane',
    es: 'alazán, alazana',
    it: 'sauro, saura',
    pl: 'kasztan, kasztanowaty, kasztanowata, kasztanka',
    sv: 'fux',
  },
  black: {
    cs: 'vraník, vranka, vraná, černá, černý',
    sk: 'vraník, vranka, čierna, čierny',
    en: 'black',
    de: 'Rappe, Rappstute, schwarz',
    fr: 'noir, noire',
    es: 'negro, negra',
    it: 'morello, morella, nero, nera',
    pl: 'kary, kara',
    sv: 'svart',
  },
  grey: {
    cs: 'bělouš, bělka',
    sk: 'beluš, belka, beluška',
    en: 'grey, gray',
    de: 'Schimmel, Schimmelstute',
    fr: 'gris, grise',
    es: 'tordo, torda, tordillo, tordilla',
    it: 'grigio, grigia',
    pl: 'siwy, siwa',
    sv: 'skimmel, gråskimmel',
  },
  dun: {
    cs: 'plavák, plavka',
    sk: 'plavák, plavka',
    en: 'dun',
    de: 'Falbe, Falbstute, falb',
    fr: 'isabelle, bai dun',
    es: 'bayo, baya',
    it: 'falbo, falba, isabella',
    pl: 'bułany, bułana',
    sv: 'black, brunblack',
  },
  buckskin: { en: 'buckskin', de: 'erdfarben', pl: 'jeleni, jelenia', sv: 'gulbrun, bork' },
  palomino: {
    cs: 'izabela, isabela',
    sk: 'izabela',
    en: 'palomino',
    de: 'Isabell, Isabelle',
    es: 'palomina',
    pl: 'izabelowaty, izabelowata',
    sv: 'isabell',
  },
  cremello: { en: 'cremello', fr: 'crème', es: 'cremelo, cremela', pl: 'kremowy, kremowa', sv: 'gulvit' },
  pinto: {
    cs: 'strakáč, strakoš, straka',
    sk: 'strakoš, strakatá',
    en: 'pinto, coloured, piebald, skewbald',
    de: 'Schecke, Scheckstute, gescheckt',
    fr: 'pie',
    es: 'pío, pía, pinta',
    it: 'pezzato, pezzata',
    pl: 'srokaty, srokata',
    sv: 'skäck',
  },
  roan: {
    cs: 'nevybělující bělouš, nevybělující bělka, prokvetlý, prokvetlá',
    sk: 'nevybeľujúci beluš, prekvitnutý, prekvitnutá',
    en: 'roan',
    de: 'Dauerschimmel, stichelhaarig',
    fr: 'rouan, rouanne',
    es: 'ruano, ruana',
    it: 'roano, roana',
    pl: 'dereszowaty, dereszowata, deresz',
    sv: 'konstantskimmel',
  },
  spotted: {
    cs: 'tygr, tygrovaný, tygrovaná',
    sk: 'tigrovaný, tigrovaná',
    en: 'spotted',
    de: 'Tigerschecke, Tiger',
    fr: 'tacheté, tachetée',
    es: 'moteado, moteada',
    it: 'maculato, maculata',
    pl: 'tarantowaty, tarantowata',
    sv: 'tigrerad',
  },
});

/** Returns a `CoatColour` code, or `text` itself. `language` decides a homograph: Swedish "black" is dun. */
export function parseColour(text: string, language: Language): string {
  const meanings = COLOUR_INDEX.get(createTermKey(text));
  return (
    findUniqueValue(meanings, [language]) ?? findUniqueValue(meanings) ?? findUniqueValue(meanings, ['en']) ?? text
  );
}
