/** Returns the first phone number in free `text`, reduced to what a dialler accepts. */
export function findPhoneNumber(text: string): string | null {
  const words = text.split(/\s+/).filter((word) => !word.includes('@'));
  // "+49 (0)30 …" shows a trunk prefix that must not be dialled after the country code.
  const match = /\+?\d[\d ()./-]{4,}\d/.exec(words.join(' ').replace('(0)', ''));
  return match ? match[0].replace(/[^\d+]/g, '') : null;
}

export function findMailAddress(text: string): string | null {
  return text.split(/[\s,;:<>()]+/).find((word) => /^[^@]+@[^@]+\.[^@]+$/.test(word)) ?? null;
}
