import { randomBytes } from 'node:crypto';
import { join } from 'node:path';
import { findChromium } from '@nudge/testkit/programs';
import { createRunningClock, startTestServer, type TestServer, type TestServerOptions } from '@nudge/testkit/server';
import {
  type Browser,
  type BrowserContext,
  type BrowserContextOptions,
  chromium,
  type LaunchOptions,
} from 'playwright-core';
import { type Counterpart, openCounterpart } from './counterpart.ts';
import { watchForProblems } from './problems.ts';
import { listenTo } from './speaker.ts';
import { phrase } from './text.ts';
import { Visitor } from './visitor.ts';

export const WEB_BUILD = process.env.NUDGE_WEB_BUILD || join(import.meta.dirname, '../../../apps/mobile/dist');
export const PHONE = { width: 390, height: 844 };
export const DESKTOP = { width: 1280, height: 800 };

const FEATURES_OFF = [
  // Each profile would load the address bar's pop-ups, which costs over a second of CPU.
  'WebUIOmniboxPopup,WebUIOmniboxAimPopup,WebUIOmniboxFullPopup,InitialWebUI,PreloadTopChromeWebUI',
  // This list takes the place of Playwright's, so it names again what Playwright relies on.
  'AvoidUnnecessaryBeforeUnloadCheckSync,DestroyProfileOnBrowserClose,HttpsUpgrades,PaintHolding',
  'HttpsFirstBalancedModeAutoEnable,ThirdPartyStoragePartitioning,AvoidCorsURLLoaderRestartOnRedirect',
  'LensOverlay,MediaRouter,OptimizationHints,NetworkTimeServiceQuerying,AimEnabled,PreconnectToSearch',
];

export interface StageOptions extends TestServerOptions {
  /** More switches for Chromium. */
  browserArgs?: string[];
  /** Other local origins that pages may ask, such as a tile server's. */
  allowedOrigins?: string[];
}

export interface VisitOptions extends BrowserContextOptions {
  path?: string;
  /** Keeps the profile in this folder, in a browser of its own. Otherwise it is a private one, held in memory. */
  profileDir?: string;
}

const newEmail = (): string => `${randomBytes(6).toString('hex')}@example.org`;

/** The real server on Postgres, serving the web build to a real browser. */
export class Stage {
  readonly server: TestServer;
  readonly browser: Browser;
  readonly visitors: Visitor[] = [];
  /** What went wrong unseen. A test that expects one takes it out. */
  readonly problems: string[] = [];
  readonly #counterparts: Counterpart[] = [];
  readonly #origins: string[];
  readonly #launch: LaunchOptions;
  readonly #profilesOnDisk: BrowserContext[] = [];

  private constructor(server: TestServer, browser: Browser, launch: LaunchOptions, allowedOrigins: string[]) {
    this.#launch = launch;
    this.server = server;
    this.browser = browser;
    this.#origins = [new URL(server.url).origin, ...allowedOrigins];
  }

  static async open({ browserArgs = [], allowedOrigins = [], ...options }: StageOptions = {}): Promise<Stage> {
    const server = await startTestServer({ clock: createRunningClock(), webDir: WEB_BUILD, ...options });
    const args = [
      '--use-fake-device-for-media-stream',
      '--use-fake-ui-for-media-stream',
      // Chromium's own services, such as its push service, stay out of reach.
      '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost',
      `--disable-features=${FEATURES_OFF.join()}`,
      ...browserArgs,
    ];
    const launch = { executablePath: findChromium(), args };
    const browser = await chromium.launch(launch).catch(async (error) => {
      await server.close();
      throw error;
    });
    return new Stage(server, browser, launch, allowedOrigins);
  }

  /** A new browser profile at phone size, signed out. */
  async visit({ path = '/', profileDir, ...options }: VisitOptions = {}): Promise<Visitor> {
    const settings = { baseURL: this.server.url, viewport: PHONE, locale: 'en-GB', ...options };
    // An installed app's icons and menu entry go to these folders.
    const env = { ...process.env, HOME: profileDir, XDG_DATA_HOME: profileDir, XDG_CONFIG_HOME: profileDir };
    const context = profileDir
      ? await chromium.launchPersistentContext(profileDir, { ...this.#launch, ...settings, env })
      : await this.browser.newContext(settings);
    if (profileDir) this.#profilesOnDisk.push(context);
    await watchForProblems(context, this.#origins, (problem) => this.problems.push(problem));
    await listenTo(context);
    const visitor = new Visitor(this.server, await context.newPage());
    this.visitors.push(visitor);
    await visitor.page.goto(path);
    return visitor;
  }

  /** A new account, made through the screens, on Home. */
  async signUp(name: string, options?: VisitOptions): Promise<Visitor> {
    const visitor = await this.visit(options);
    await visitor.signUp(newEmail(), name);
    return visitor;
  }

  /** A browser as one more device of someone, with the circle that they already have. */
  async signIn({ email }: { email: string }, options?: VisitOptions): Promise<Visitor> {
    const visitor = await this.visit(options);
    await visitor.signIn(email);
    return visitor;
  }

  /** A new account with no screen, or with `email`, one more device of that account. */
  async counterpart(name: string, email: string = newEmail()): Promise<Counterpart> {
    const person = await openCounterpart(this.server, name, email, (error) =>
      this.problems.push(`${name}: ${(error as Error).stack}`),
    );
    this.#counterparts.push(person);
    return person;
  }

  /** Request and accept. A visitor starts and ends on Home. */
  async connect(one: Visitor | Counterpart, other: Visitor | Counterpart): Promise<void> {
    for (const [from, to] of [
      [one, other],
      [other, one],
    ] as const) {
      if (!(from instanceof Visitor)) await from.engine.circle.sendRequest(to.pagerId);
    }
    if (one instanceof Visitor && other instanceof Visitor) await this.#connectBrowsers(one, other);
    else for (const person of [one, other]) if (person instanceof Visitor) await accept(person);

    for (const [person, contact] of [
      [one, other],
      [other, one],
    ] as const) {
      if (person instanceof Visitor) {
        await person.face(contact.name).waitFor();
        await person.dismissNotices();
      } else await person.until(({ contacts }) => contacts.some(({ userId }) => userId === contact.userId));
    }
  }

  async #connectBrowsers(asker: Visitor, other: Visitor): Promise<void> {
    await asker.requestConnection(other.pagerId);
    await accept(other);
    await asker.goHome();
  }

  /** Rejects if anything went wrong unseen. */
  async close(): Promise<void> {
    await Promise.all([this.browser, ...this.#profilesOnDisk].map((each) => each.close()));
    await Promise.all(this.#counterparts.map((person) => person.close()));
    await this.server.close();
    if (this.problems.length > 0) throw new Error([...new Set(this.problems)].join('\n'));
  }
}

async function accept(visitor: Visitor): Promise<void> {
  // By keyboard, since the card that announces the request covers this button.
  await visitor.button(phrase('Requests')).first().press('Enter');
  await visitor.button(phrase('Accept')).first().click();
  await visitor.goHome();
}
