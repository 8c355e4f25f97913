type Fields = Record<string, unknown>;

const hasFields = (value: unknown): value is Fields => typeof value === 'object' && value !== null;

/** `next`, with every part that equals its counterpart in `previous` replaced by that counterpart. */
export function keepEqual<T>(previous: unknown, next: T): T {
  if (previous === next || !hasFields(previous) || !hasFields(next) || Array.isArray(previous) !== Array.isArray(next))
    return next;
  const keys = Object.keys(next);
  const kept = (Array.isArray(next) ? [] : {}) as Fields;
  for (const key of keys) kept[key] = keepEqual(previous[key], next[key]);
  const isSame =
    keys.length === Object.keys(previous).length && keys.every((key) => key in previous && kept[key] === previous[key]);
  return (isSame ? previous : kept) as T;
}
