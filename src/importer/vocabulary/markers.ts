import { createTermIndex, createTermKey } from './termIndex';

const MARKER_INDEX = createTermIndex({
  placeholder: {
    cs: 'neznámý, neznámá, neznámé, neznámo, neuvedeno, není',
    sk: 'neznámy, neznáma, neznáme, neuvedené',
    en: 'unknown, unk, not known, none, null, NaN, n/a, #N/A, n/k, N.N., TBC, TBD',
    de: 'unbekannt, unbek, k.A., keine, keiner, keine Angabe',
    fr: 'inconnu, inconnue, aucun, aucune, non renseigné, n.c.',
    es: 'desconocido, desconocida, ninguno, sin datos, n/d',
    it: 'sconosciuto, sconosciuta, ignoto, ignota, nessuno',
    pl: 'nieznany, nieznana, nieznane, brak, brak danych, b.d.',
    sv: 'okänd, okänt, saknas',
  },
  total: {
    cs: 'celkem, celkem koní, součet, počet, počet koní',
    sk: 'spolu, celkom, súčet',
    en: 'total, totals, subtotal, grand total, total horses, sum, count, horses, number of horses',
    de: 'Summe, gesamt, insgesamt, Gesamtergebnis, Anzahl, Anzahl Pferde, Pferde, gesamt Pferde',
    fr: 'total général, total chevaux, somme, chevaux',
    es: 'total caballos, suma, caballos',
    it: 'totale, totale cavalli, cavalli',
    pl: 'razem, razem koni, ogółem, łącznie',
    sv: 'totalt, summa, antal, antal hästar, hästar',
  },
});

function findMarker(text: string): string | undefined {
  return MARKER_INDEX.get(createTermKey(text))?.[0]?.value;
}

/** True for an empty cell and for punctuation that stands for one. */
export function isBlank(text: string): boolean {
  return /^[\s?./_*=`–—-]*$/.test(text);
}

export function isPlaceholder(text: string): boolean {
  if (/\d/.test(text)) return /^[0./-]+$/.test(text);
  return isBlank(text) || findMarker(text) === 'placeholder';
}

/** True for "Total" and "Total: 12 horses". */
export function isTotalLabel(text: string): boolean {
  return findMarker(text.replace(/\d/g, '')) === 'total';
}
