import type { Files } from '@nudge/client';
import { Directory, File, Paths } from 'expo-file-system';

const folder = (): Directory => new Directory(Paths.document, 'media');

function removeIfPresent(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

export const files: Files = {
  async read(name) {
    const file = new File(folder(), name);
    return file.exists ? file.bytes() : null;
  },
  async write(name, bytes) {
    folder().create({ idempotent: true });
    const draft = new File(folder(), `${name}.draft`);
    draft.write(bytes);
    draft.moveSync(new File(folder(), name), { overwrite: true });
  },
  remove: async (name) => removeIfPresent(new File(folder(), name)),
  clear: async () => removeIfPresent(folder()),
};
