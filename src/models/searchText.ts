// NFD does not decompose these letters.
const LETTER_REPLACEMENTS: Record<string, string> = {
  ł: 'l',
  ß: 'ss',
  ø: 'o',
  œ: 'oe',
  æ: 'ae',
  đ: 'd',
  ð: 'd',
  þ: 'th',
};

/** Returns `text` without case, accents and whitespace, so that "sarka" matches "Šárka" and "276 098" matches "276098". */
export function createSearchKey(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f\s]/g, '')
    .replace(/[łßøœæđðþ]/g, (letter) => LETTER_REPLACEMENTS[letter] ?? letter)
    .replace(/[’‘`´]/g, "'");
}

/** Returns a function that filters `items` by a query. Keys are computed once, on the first non-empty query. */
export function createSearch<Item>(
  items: readonly Item[],
  getTexts: (item: Item) => readonly (string | null | undefined)[],
): (query: string) => readonly Item[] {
  let itemKeys: string[] | undefined;
  return (query) => {
    const queryKey = createSearchKey(query);
    if (queryKey === '') return items;
    // The NUL separator cannot be typed, so a match never spans two texts.
    const keys = (itemKeys ??= items.map((item) => createSearchKey(getTexts(item).join('\0'))));
    return items.filter((_item, index) => keys[index]?.includes(queryKey));
  };
}
