import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage, type SgNode } from '@ast-grep/napi';
import { alertClasses, calls, FINAL_ROUND, pushPayload, pushWireNames, receiptStates, timings } from '@nudge/protocol';
import { describe, expect, test } from 'vitest';
import { importFromApp, sources } from './native/app.ts';

registerDynamicLanguage({ kotlin, swift });

const kotlinFiles = sources('modules/**/*.kt');
const swiftFiles = sources('{modules,targets}/**/*.swift');
const only = (files: Record<string, string>, path: RegExp) =>
  Object.entries(files)
    .flatMap(([name, text]) => (path.test(name) ? text : []))
    .join('\n');
const allKotlin = only(kotlinFiles, /ringing/);
const allSwift = only(swiftFiles, /./);
const moduleTypes = only(sources('modules/ringing/index.ts'), /./);

function found(text: string, pattern: RegExp): string[] {
  const names = [...new Set([...text.matchAll(pattern)].map(([, name]) => name ?? ''))].sort();
  expect(names, `${pattern}`).not.toEqual([]);
  return names;
}

const nodesOf = (node: SgNode): SgNode[] => [node, ...node.children().flatMap(nodesOf)];

/** The lines that do not parse. A token that the parser had to make up has no text. */
function syntaxErrors(language: string, text: string): number[] {
  return nodesOf(parse(language, text).root())
    .filter((node) => node.kind() === 'ERROR' || (node.text() === '' && /^\W|identifier/.test(`${node.kind()}`)))
    .map((node) => node.range().start.line + 1);
}

describe.each([
  ['kotlin', kotlinFiles],
  ['swift', swiftFiles],
])('%s', (language, files) => {
  test.each(Object.keys(files))('%s parses, and would not with a bracket missing', (path) => {
    const text = files[path] ?? '';
    expect(syntaxErrors(language, text)).toEqual([]);
    const closers = nodesOf(parse(language, text).root()).filter((node) => /^[)}]$/.test(`${node.kind()}`));
    for (const closer of [closers[0], closers.at(-1)]) {
      const at = closer?.range().start.index ?? text.length;
      expect(syntaxErrors(language, text.slice(0, at) + text.slice(at + 1)), `at ${at}`).not.toEqual([]);
    }
  });
});

describe('TypeScript, Kotlin and Swift agree on', () => {
  const membersOf = (name: string) =>
    found(moduleTypes.split(`interface ${name} `)[1]?.split('\n}')[0] ?? '', /^ {2}(\w+)[(:]/gm);
  const functionsOf = (name: string) =>
    [...membersOf('Ringing'), ...membersOf(name)].filter((member) => member !== 'addListener').sort();

  test('the module’s name, functions and event', () => {
    const defined = /Function(?:<.*>)?\("(\w+)"\)/g;
    expect(found(allKotlin, defined)).toEqual(functionsOf('AndroidRinging'));
    expect(found(allSwift, defined)).toEqual(functionsOf('IosRinging'));
    for (const native of [allKotlin, allSwift]) {
      expect(found(native, / Name\("(\w+)"\)/g)).toEqual(found(moduleTypes, /requireNativeModule<\w+>\('(\w+)'/g));
      expect(found(native, /(?:Events|sendEvent)\("(\w+)"/g)).toEqual(found(moduleTypes, /event: '(\w+)'/g));
    }
  });

  test('what the pager check reads', () => {
    expect(found(only(kotlinFiles, /PhoneStatus/), /"(\w+)" to /g)).toEqual(membersOf('AndroidStatus'));
    expect(found(allSwift, /resolve\(\["(\w+)":/g)).toEqual(membersOf('IosStatus'));
  });

  test('the keys and classes of a push', () => {
    const keys = Object.keys(pushPayload.shape).sort();
    const records = only(kotlinFiles, /Records/);
    const [ref, push] = [/class Ref\([\s\S]*?\n}/, /class Push\([\s\S]*?\n}/].map((part) => records.match(part)?.[0]);
    expect(found(`${ref}${push}`, /getValue\("(\w+)"\)/g)).toEqual(keys);
    expect(found(allSwift, /payload\["(\w+)"\]/g)).toEqual(keys.filter((key) => !['sentAt', 'deadline'].includes(key)));
    expect(found(allKotlin, /remoteMessage\.data\["(\w+)"\]/g)).toEqual([pushWireNames.payloadKey]);
    expect(found(allSwift, /userInfo\["(\w+)"\]/g)).toEqual([pushWireNames.apnsContainerKey]);
    expect(found(allSwift, /= body\["(\w+)"\]/g)).toEqual([pushWireNames.payloadKey]);
    expect(found(allSwift, /acknowledgeAction = "(\w+)"/g)).toEqual([pushWireNames.acknowledgeCategory]);
    for (const native of [allKotlin, allSwift]) {
      expect(alertClasses).toEqual(expect.arrayContaining(found(native, /alert [!=]= "(\w+)"/g)));
    }
  });

  test('the receipts', () => {
    const receiptCalls = Object.entries(calls).flatMap(([name, { auth }]) => (auth === 'receipts' ? name : []));
    expect(found(allKotlin, /Receipt\("(\w+)"/g)).toEqual(receiptCalls.sort());
    expect(found(allSwift, /\\\(name\)\.(\w+)"/g)).toEqual(receiptCalls);
    expect(receiptStates).toEqual(expect.arrayContaining(found(allSwift, /state(?::| ==) "(\w+)"/g)));
    const { send_receipts, confirm_sos } = calls;
    const receipt = send_receipts.input.shape.receipts.element;
    const keys = [send_receipts.input, receipt, confirm_sos.input].flatMap(({ shape }) => Object.keys(shape));
    expect(found(only(swiftFiles, /Receipts/), /(?:body\[|\[|, )"(\w+)"(?::|\] =)/g)).toEqual(keys.sort());
  });

  test('the words and the account that the app hands over', async () => {
    const { wordFields, accountFields } = await importFromApp('src/platform/phone/fields.ts');
    const credential = { serverUrl: 'https://pager.example', userId: 'me', receiptToken: 'token' };
    const contacts = [{ userId: 'maya', displayName: 'Maya', mascot: 'cat' }];
    const account = accountFields({
      account: { receiptCredential: () => credential },
      getState: () => ({ me: null, contacts, incomingRequests: [] }),
    });
    const stems = (fields: object) => Object.keys(fields).map((key) => key.split('.')[0]);
    for (const native of [allKotlin, allSwift]) {
      expect(stems(wordFields())).toEqual(expect.arrayContaining(found(native, /words\["(\w+)/g)));
      expect(stems(account)).toEqual(expect.arrayContaining(found(native, /account\??\["(\w+)/g)));
    }
  });

  test('the numbers and the channels', async () => {
    const number = (name: string) =>
      Number(found(allKotlin, new RegExp(`val ${name} = ([\\d_]+)`, 'g'))[0]?.replaceAll('_', ''));
    const { knockTiming } = await importFromApp('src/design/mascots/knock.ts');
    expect(['RING_MS', 'FINAL_ROUND', 'KNOCK_CYCLE_MS'].map(number)).toEqual([
      timings.ring,
      FINAL_ROUND,
      knockTiming.cycle,
    ]);
    const { channels } = await importFromApp('src/platform/phone/channels.ts');
    expect(found(allKotlin, /val (?:RING|NOTICE)_CHANNEL = "(\w+)"/g)).toEqual(Object.values(channels).sort());
  });
});

test('the ledger imports no Android, and no native code reads the phone’s date', () => {
  expect(only(kotlinFiles, /\/ledger\//)).not.toMatch(/import (android|expo|com\.google|org\.json)/);
  expect(allKotlin).not.toMatch(/currentTimeMillis|\bDate\(|Instant\.now/);
  expect(allSwift).not.toMatch(/\bDate\(\)|Date\.now/);
});

test('the notification extension declares the file dates that the ledger reads, as the App Store demands', () => {
  expect(allSwift).toContain('creationDateKey');
  expect(only(sources('targets/PagerNotifications/*.xcprivacy'), /./)).toMatch(
    /CategoryFileTimestamp<[\s\S]*>C617\.1</,
  );
});
