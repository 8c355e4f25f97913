import { readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { Engine, SignInAnswers, SignInResult } from '@nudge/client';
import { type DeviceSummary, parseInput, typedDisplayName, typedEmail, typedServerUrl } from '@nudge/protocol';
import type { Command } from 'commander';
import { homeFolder } from '../device/home.ts';
import { requireSignIn, withEngine } from '../device/open.ts';
import { findById } from '../input/id.ts';
import { deviceLine, meJson, meLines } from '../show/account.ts';
import { refused, wrongUsage } from '../terminal/failure.ts';
import { examples } from '../terminal/help.ts';
import { note, type Output } from '../terminal/output.ts';
import { ask, askUntilRight, atTerminal } from '../terminal/prompt.ts';

interface LoginOptions {
  server?: string;
  name?: string;
  code?: string;
  replaceDevice?: string;
}

/** Holds the --name of a first call for the second, which has only the code. */
const pendingLoginFile = (): string => join(homeFolder(), 'pending-login.json');

async function rememberedName(email: string): Promise<string | undefined> {
  const pending = await readFile(pendingLoginFile(), 'utf8')
    .then(JSON.parse)
    .catch(() => null);
  return pending?.email === email ? pending.name : undefined;
}

/** Resolves to whether this account is already signed in. Leaving another would wipe its keys, so that is refused. */
async function chooseServer(engine: Engine, email: string, typedServer: string | undefined): Promise<boolean> {
  if (engine.getState().session === 'signed_in') await engine.sync();
  const { session, me, serverUrl } = engine.getState();
  const server = typedServer === undefined ? serverUrl : parseInput(typedServerUrl, typedServer);
  if (server === null) throw wrongUsage("Give the server's address with --server, such as --server pager.example.org.");
  if (session !== 'signed_out' && me && (me.email !== email || server !== serverUrl)) {
    throw refused(
      'signed_in',
      `This device is signed in to ${serverUrl} as ${me.email ?? me.displayName}.`,
      'Run "nudge logout" first, or set NUDGE_HOME to another folder to keep both.',
    );
  }
  if (server !== serverUrl) await engine.account.setServer(server);
  return session === 'signed_in';
}

function askForName(): Promise<string> {
  if (!atTerminal()) {
    throw wrongUsage('A new account needs a name. Run the same command with --name NAME: the code is still valid.');
  }
  return askUntilRight('The name that your people know you by:', (name) => parseInput(typedDisplayName, name));
}

async function deviceToReplace(engine: Engine, devices: DeviceSummary[], typed: string | undefined): Promise<string> {
  if (typed !== undefined) return findById(typed, devices, 'device').id;
  note([
    'This account has no room for another device. It has:',
    ...devices.map((one) => `  ${deviceLine(engine, one)}`),
  ]);
  if (!atTerminal()) throw wrongUsage('Run the same command with --replace-device ID: the code is still valid.');
  return findById(await ask('The id of the one to sign out:'), devices, 'device').id;
}

async function verify(engine: Engine, email: string, options: LoginOptions): Promise<void> {
  const answers: SignInAnswers = { displayName: options.name ?? (await rememberedName(email)) };
  let code = '';
  const tryCode = (typed: string): Promise<SignInResult> => {
    code = typed;
    return engine.account.verifyCode({ email, code, ...answers });
  };
  let result = await (options.code === undefined ? askUntilRight('Code:', tryCode) : tryCode(options.code));
  while (result.step !== 'done') {
    if (result.step === 'name') answers.displayName = await askForName();
    else answers.replaceDeviceId = await deviceToReplace(engine, result.devices, options.replaceDevice);
    result = await tryCode(code);
  }
  await rm(pendingLoginFile(), { force: true });
}

async function login(engine: Engine, output: Output, email: string, options: LoginOptions): Promise<void> {
  const isSignedIn = await chooseServer(engine, email, options.server);
  if (!isSignedIn && options.code === undefined) {
    const { delivery } = await engine.account.requestCode(email);
    const sent = delivery === 'email' ? `A code was mailed to ${email}.` : "The code is in the server's terminal.";
    if (options.name)
      await writeFile(pendingLoginFile(), JSON.stringify({ email, name: options.name }), { mode: 0o600 });
    if (!atTerminal())
      return output.print({ email, delivery }, [sent, `Finish with: nudge login ${email} --code CODE`]);
    note(sent);
  }
  if (!isSignedIn) await verify(engine, email, options);
  const me = requireSignIn(engine);
  await output.print(meJson(engine, me), meLines(engine, me));
}

export function addLoginCommand(program: Command, output: Output): void {
  program
    .command('login')
    .description('sign in with an emailed code; the first time, it creates your account')
    .argument('<email>')
    .option('--server <url>', "the server's address, which is remembered")
    .option('--name <name>', 'your name, if the account is new')
    .option('--code <code>', 'the code that an earlier call had mailed')
    .option('--replace-device <id>', 'the device to sign out, if the account has no room for another')
    .addHelpText(
      'after',
      examples(
        'nudge login ana@example.org --server pager.example.org',
        '# Without a terminal it takes two calls:',
        'nudge login alarm@example.org --server pager.example.org --name "Smoke alarm"',
        'nudge login alarm@example.org --code 492817',
      ),
    )
    .action((typed: string, options: LoginOptions) => {
      const email = parseInput(typedEmail, typed);
      const name = parseInput(typedDisplayName.optional(), options.name);
      return withEngine((engine) => login(engine, output, email, { ...options, name }));
    });
}
