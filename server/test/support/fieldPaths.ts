/** Returns a copy of `container` that has `value` at `path`, a list of keys and array indexes. */
export function replaceField(container, [key, ...remainingPath], value) {
  if (key === undefined) {
    return value;
  }
  const copy = Array.isArray(container) ? [...container] : { ...container };
  copy[key] = replaceField(copy[key], remainingPath, value);
  return copy;
}
