import { File, Paths } from 'expo-file-system';

const saved = (): File => new File(Paths.document, 'preferences.json');

export function loadPreferences(): string | null {
  return saved().exists ? saved().textSync() : null;
}

export function savePreferences(json: string): void {
  const draft = new File(Paths.document, 'preferences.draft');
  draft.write(json);
  draft.moveSync(saved(), { overwrite: true });
}
