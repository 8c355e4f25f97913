/** One dimension, which may hold nulls, of type `uuid`. */
const HEADER = '000000010000000100000b86';
const [FIRST_INDEX, UUID_LENGTH, NULL] = ['00000001', '00000010', 'ffffffff'];

/** A `uuid[]` parameter in Postgres's binary form, which saves it parsing each id. */
export function uuidArray(ids: readonly (string | undefined)[]): Buffer {
  const count = ids.length.toString(16).padStart(8, '0');
  const elements = ids.map((id) => (id ? UUID_LENGTH + id : NULL)).join('');
  return Buffer.from(HEADER + count + FIRST_INDEX + elements.replaceAll('-', ''), 'hex');
}
