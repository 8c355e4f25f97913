import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { parse } from '@babel/parser';
import { type CallExpression, type Node, traverseFast } from '@babel/types';

const SENTENCE = /^[A-Z]\S* \S/;

export interface Sentence {
  text: string;
  counted: boolean;
}

function syntaxOf(source: string, file: string): Node {
  return parse(source, { sourceType: 'module', plugins: file.endsWith('x') ? ['typescript', 'jsx'] : ['typescript'] });
}

function literals(node: Node | undefined): string[] | undefined {
  if (node?.type === 'StringLiteral') return [node.value];
  if (node?.type !== 'ConditionalExpression') return undefined;
  const [yes, no] = [literals(node.consequent), literals(node.alternate)];
  return yes && no && [...yes, ...no];
}

function hasCount({ arguments: [, values] }: CallExpression): boolean {
  return (
    values?.type === 'ObjectExpression' &&
    values.properties.some(
      (value) => value.type === 'ObjectProperty' && value.key.type === 'Identifier' && value.key.name === 'count',
    )
  );
}

/** Throws on a call to `t` whose sentence is not written in place, since no translator would ever see it. */
export function sentencesIn(source: string, file: string): Sentence[] {
  const found: Sentence[] = [];
  traverseFast(syntaxOf(source, file), (node) => {
    if (node.type !== 'CallExpression' || node.callee.type !== 'Identifier' || node.callee.name !== 't') return;
    const texts = literals(node.arguments[0]);
    if (!texts) throw new Error(`${file}:${node.loc?.start.line}: t() needs a string literal.`);
    found.push(...texts.map((text) => ({ text, counted: hasCount(node) })));
  });
  return found;
}

/** The protocol's refusals are plain English strings, which the app translates when it shows them. */
function refusalsIn(source: string, file: string): Sentence[] {
  const apiSummaries = new Set<Node>();
  const found: Sentence[] = [];
  traverseFast(syntaxOf(source, file), (node) => {
    if (node.type === 'ObjectProperty' && node.key.type === 'Identifier' && node.key.name === 'summary')
      apiSummaries.add(node.value);
    if (node.type === 'StringLiteral' && SENTENCE.test(node.value) && !apiSummaries.has(node))
      found.push({ text: node.value, counted: false });
  });
  return found;
}

export function allSentences(appFolder: string): Sentence[] {
  return [
    ...under(join(appFolder, 'src'), sentencesIn),
    ...under(join(appFolder, '../../packages/protocol/src'), refusalsIn),
  ];
}

function under(folder: string, read: typeof sentencesIn): Sentence[] {
  return readdirSync(folder, { recursive: true, encoding: 'utf8' })
    .filter((file) => /(?<!\.test|\.jest|\.d)\.tsx?$/.test(file))
    .flatMap((file) => read(readFileSync(join(folder, file), 'utf8'), file));
}

/** One entry for each sentence, or for each of its plural forms in this language. Translations that still apply are kept. */
export function catalogueFor(
  language: string,
  sentences: Sentence[],
  existing: Record<string, string>,
): Record<string, string> {
  const forms = new Intl.PluralRules(language).resolvedOptions().pluralCategories;
  const keys = sentences.flatMap(({ text, counted }) => (counted ? forms.map((form) => `${text}_${form}`) : [text]));
  return Object.fromEntries(keys.sort().map((key) => [key, existing[key] ?? '']));
}
