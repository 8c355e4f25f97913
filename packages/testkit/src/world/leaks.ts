import { readdir, readFile } from 'node:fs/promises';
import { join, relative } from 'node:path';

/** Contents by where they were found. */
export type Evidence = Record<string, string | Uint8Array>;

/** The part of a secret's base64 that does not depend on its neighbours, at each of the three alignments. */
function base64Forms(bytes: Buffer): string[] {
  return [0, 1, 2].flatMap((skipped) => {
    const whole = bytes.subarray(skipped, bytes.length - ((bytes.length - skipped) % 3));
    return [whole.toString('base64'), whole.toString('base64url')];
  });
}

function formsOf(secret: string | Uint8Array): Buffer[] {
  const bytes = Buffer.from(secret);
  if (bytes.length < 8) throw new Error('A secret of under 8 bytes would be found by chance');
  const plain = [bytes, ...base64Forms(bytes).map((form) => Buffer.from(form))];
  // Postgres shows a bytea as hex, whatever it holds.
  const hex = plain.flatMap((form) => [form.toString('hex'), form.toString('hex').toUpperCase()]);
  return [...plain, ...hex.map((form) => Buffer.from(form))];
}

/** The places that hold any of the secrets: as they are, in base64 or in hex. */
export function findLeaks(evidence: Evidence, secrets: readonly (string | Uint8Array)[]): string[] {
  const forms = secrets.flatMap(formsOf);
  return Object.entries(evidence)
    .filter(([, content]) => {
      const bytes = Buffer.from(content);
      return forms.some((form) => bytes.includes(form));
    })
    .map(([place]) => place);
}

/** Every file under a folder, by its path from there. */
export async function readFolder(folder: string): Promise<Record<string, Buffer>> {
  const files: Record<string, Buffer> = {};
  for (const entry of await readdir(folder, { recursive: true, withFileTypes: true })) {
    const path = join(entry.parentPath, entry.name);
    if (entry.isFile()) files[relative(folder, path)] = await readFile(path);
  }
  return files;
}
