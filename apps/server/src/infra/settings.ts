import { StartupError } from './startup-error.ts';

export interface Setting<Value> {
  variable: string;
  /** As the host would type it. Without one, the value is null until the host sets it. */
  default?: string;
  help: string;
  /** Completes "VARIABLE must be …". */
  expected: string;
  /** Undefined refuses the text. */
  parse(text: string): Value | undefined;
}

export type Format<Value> = Pick<Setting<Value>, 'expected' | 'parse'>;
export type Environment = Record<string, string | undefined>;

export type Values<Settings> = {
  [Name in keyof Settings]: Settings[Name] extends Setting<infer Value>
    ? Value | (Settings[Name] extends { default: string } ? never : null)
    : never;
};

export const text: Format<string> = { expected: 'text', parse: (typed) => typed };

export const onOrOff: Format<boolean> = {
  expected: 'true or false',
  parse(typed: string): boolean | undefined {
    if (/^(true|yes|on|1)$/i.test(typed)) return true;
    return /^(false|no|off|0)$/i.test(typed) ? false : undefined;
  },
};

export const wholeNumber = (least: number, most: number): Format<number> => ({
  expected: `a whole number from ${least} to ${most}`,
  parse: (typed) => (/^\d+$/.test(typed) && +typed >= least && +typed <= most ? +typed : undefined),
});

export const address = (...schemes: string[]): Format<string> => ({
  expected: `an address that starts with ${schemes.map((scheme) => `${scheme}://`).join(' or ')}`,
  parse: (typed) => (URL.canParse(typed) && schemes.some((s) => typed.startsWith(`${s}://`)) ? typed : undefined),
});

export const listOf = <Value>(item: Format<Value>): Format<Value[]> => ({
  expected: `a comma-separated list, each entry ${item.expected}`,
  parse(typed: string): Value[] | undefined {
    const values = typed.match(/[^\s,;]+/g)?.map((entry) => item.parse(entry));
    return values?.every((value) => value !== undefined) ? values : undefined;
  },
});

export function readSettings<Settings extends Record<string, Setting<unknown>>>(
  settings: Settings,
  environment: Environment,
): Values<Settings> {
  const entries = Object.entries(settings).map(([name, setting]) => {
    const typed = environment[setting.variable]?.trim() || setting.default;
    const value = typed === undefined ? null : setting.parse(typed);
    // The value is not repeated, since it may hold a password.
    if (value === undefined) throw new StartupError(`${setting.variable} must be ${setting.expected}.`);
    return [name, value];
  });
  return Object.fromEntries(entries);
}
