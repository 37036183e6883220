/** Returns a function that calls `compute` once for each distinct list of arguments, compared as JSON. */
export function memoizeByArguments<Compute extends (...parameters: never[]) => unknown>(compute: Compute): Compute {
  const resultsByKey = new Map<string, unknown>();
  return ((...parameters) => {
    const key = JSON.stringify(parameters);
    if (!resultsByKey.has(key)) resultsByKey.set(key, compute(...parameters));
    return resultsByKey.get(key);
  }) as Compute;
}
