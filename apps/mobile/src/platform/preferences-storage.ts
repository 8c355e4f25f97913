import { File, Paths } from 'expo-file-system';

const FILE_NAME = 'preferences.json';

export function loadPreferences(): string | null {
  const file = new File(Paths.document, FILE_NAME);
  return file.exists ? file.textSync() : null;
}

export function savePreferences(json: string): void {
  new File(Paths.document, FILE_NAME).write(json);
}
