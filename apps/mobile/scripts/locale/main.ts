import { existsSync, mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { basename } from 'node:path';
import { allSentences, catalogueFor } from './extract';

const FOLDER = 'src/locale/catalogues';

mkdirSync(FOLDER, { recursive: true });
const present = readdirSync(FOLDER)
  .filter((file) => file.endsWith('.json'))
  .map((file) => basename(file, '.json'));
const languages = Intl.getCanonicalLocales([...present, ...process.argv.slice(3)]).sort();
if (languages.length === 0) {
  console.error('Name a language to add, as in: npm run translate -w @nudge/mobile -- de');
  process.exit(1);
}

const sentences = allSentences('.');
for (const language of languages) {
  const path = `${FOLDER}/${language}.json`;
  const catalogue = catalogueFor(language, sentences, existsSync(path) ? JSON.parse(readFileSync(path, 'utf8')) : {});
  writeFileSync(path, `${JSON.stringify(catalogue, null, 2)}\n`);
  const entries = Object.values(catalogue);
  console.log(`${path}: ${entries.filter((entry) => entry === '').length} of ${entries.length} to translate`);
}

const entries = languages.map((language) => {
  const key = language.includes('-') ? `'${language}'` : language;
  return `  ${key}: require('./catalogues/${language}.json'),\n`;
});
const registry = 'src/locale/languages.ts';
writeFileSync(registry, readFileSync(registry, 'utf8').replace(/= \{[^}]*\};/, `= {\n${entries.join('')}};`));
