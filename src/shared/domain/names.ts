const CJK_CHARACTER = /[\u3400-\u9fff]/;
const NAME_COLLATOR = new Intl.Collator(undefined, { numeric: true });

/** Returns the key by which team and process names match, ignoring case and white space. */
export function getNameKey(name: string): string {
  return name.replace(/\s+/g, '').toLowerCase();
}

export function isSameName(firstName: string, secondName: string): boolean {
  return getNameKey(firstName) === getNameKey(secondName);
}

/** Returns whether any of `texts` contains `searchText`, ignoring case and white space. */
export function matchesSearch(searchText: string, ...texts: string[]): boolean {
  const searchKey = getNameKey(searchText);
  return texts.some(text => getNameKey(text).includes(searchKey));
}

/** Returns the first letters of the first and last word, or the family name of a Chinese name. */
export function getInitials(name: string): string {
  const [first = '', ...rest] = name
    .trim()
    .split(/\s+/)
    .map(word => Array.from(word)[0] ?? '');
  if (CJK_CHARACTER.test(first)) return first;
  return `${first}${rest.at(-1) ?? ''}`.toUpperCase();
}

/** Orders numbers by value, so that `Bridge 2` comes before `Bridge 10`. */
export function compareNames(firstName: string, secondName: string): number {
  return NAME_COLLATOR.compare(firstName, secondName);
}
