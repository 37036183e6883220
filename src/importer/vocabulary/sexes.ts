import type { Sex } from '@/models/horses/horse';

import { createTermIndex } from './termIndex';

/** Words that mean the same whatever the language of the file. */
export const SEX_WORD_INDEX = createTermIndex<Sex>({
  mare: {
    cs: 'klisna, kobyla, klisnička, kobylka, chovná klisna, samice, kl',
    sk: 'kobyla, kobylka, chovná kobyla, samica, kob',
    en: 'mare, mares, filly, filly foal, broodmare, female, ♀',
    de: 'Stute, Stutfohlen, Zuchtstute, Jungstute, weiblich',
    fr: 'jument, pouliche, poulinière, femelle',
    es: 'yegua, potra, potranca, yegua de cría, hembra',
    it: 'cavalla, giumenta, femmina, puledra, fattrice',
    pl: 'klacz, klaczka, klacz hodowlana, samica, kl',
    sv: 'sto, stoföl, avelssto, märr, hona',
  },
  stallion: {
    cs: 'hřebec, hřebeček, plemenný hřebec, plemeník, samec, hř',
    sk: 'žrebec, žrebček, plemenný žrebec, samec, žr',
    en: 'stallion, stallions, colt, colt foal, entire, stud, male, ♂',
    de: 'Hengst, Hengstfohlen, Deckhengst, Zuchthengst, Junghengst, männlich',
    fr: 'étalon, entier, poulain, poulain mâle, mâle, mâle entier',
    es: 'semental, entero, potro, macho, macho entero, garañón',
    it: 'stallone, puledro, maschio, intero, maschio intero',
    pl: 'ogier, ogierek, samiec, og',
    sv: 'hingst, hingstföl, avelshingst, hane',
  },
  gelding: {
    cs: 'valach, val',
    sk: 'valach, val',
    en: 'gelding, geldings, gelded, geld',
    de: 'Wallach, Wal',
    fr: 'hongre, mâle castré',
    es: 'castrado, caballo castrado, macho castrado, capón',
    it: 'castrone, castrato, maschio castrato',
    pl: 'wałach, wał',
    sv: 'valack, val',
  },
});

/** Letters, whose meaning depends on the language. */
export const SEX_LETTER_INDEX = createTermIndex<Sex>({
  mare: { cs: 'K', sk: 'K', en: 'M, F', de: 'S, St', fr: 'F, J', es: 'H, Y', it: 'F', pl: 'K', sv: 'S' },
  stallion: { cs: 'H', sk: 'Ž', en: 'S, C', de: 'H, M', fr: 'M, E', es: 'M, S, E', it: 'M, S', pl: 'O', sv: 'H' },
  gelding: { cs: 'V', sk: 'V', en: 'G', de: 'W', fr: 'H', es: 'C', it: 'C', pl: 'W', sv: 'V' },
});
