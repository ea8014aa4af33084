/** The first letters of the first and last words, leaving out titles after a comma. */
export function initialsOf(name: string): string {
  const words = name.replace(/,.*/, '').split(/\s+/);
  const [first = '', ...rest] = words.flatMap((word) => word.match(/\p{L}/u) ?? []);
  return (first + (rest.at(-1) ?? '')).toUpperCase();
}
