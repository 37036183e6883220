/** Starts a new line at each mail address in `contact`, so that a narrow column does not wrap inside the address. */
export function formatContactLines(contact: string | null): string | null {
  return contact && contact.replace(/[\s,;]+(?=[^\s,;]+@)/g, '\n');
}
