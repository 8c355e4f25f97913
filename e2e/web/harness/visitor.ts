import type { TestServer } from '@nudge/testkit/server';
import type { BrowserContext, Locator, Page } from 'playwright-core';
import { evaluateUntouched } from './speaker.ts';
import { exactly, phrase } from './text.ts';

/** One browser profile. Its locators find only what is visible, since the screens behind the open one stay mounted. */
export class Visitor {
  readonly context: BrowserContext;
  /** The tab that the locators look at. */
  page: Page;
  name = '';
  email = '';
  userId = '';
  pagerId = '';
  readonly #server: TestServer;

  constructor(server: TestServer, page: Page) {
    this.#server = server;
    this.context = page.context();
    this.page = page;
  }

  /** A string is the whole name. */
  role(role: Parameters<Page['getByRole']>[0], name: string | RegExp): Locator {
    return this.page.getByRole(role, { name: typeof name === 'string' ? exactly(name) : name }).visible();
  }

  button(name: string | RegExp): Locator {
    return this.role('button', name);
  }

  field(label: string | RegExp): Locator {
    return this.role('textbox', label);
  }

  /** The first text that holds these words. */
  text(words: string | RegExp): Locator {
    return this.page
      .getByText(typeof words === 'string' ? phrase(words) : words)
      .visible()
      .first();
  }

  testId(id: string): Locator {
    return this.page.getByTestId(id).visible();
  }

  /** A contact on Home. */
  face(name: string): Locator {
    return this.testId('home').getByRole('button', { name: new RegExp(`^\\W*${phrase(name).source}`) });
  }

  /** From Welcome, with the emailed code. A new account also needs a name. */
  async signIn(email: string, name?: string): Promise<void> {
    await this.field('Email address').fill(email);
    await this.button('Continue').click();
    await this.field('Code').waitFor();
    await this.field('Code').fill(this.#server.mail.codeFor(email));
    if (name !== undefined) {
      await this.field('Your name').fill(name);
      await this.button('Continue').click();
    }
    await this.page.waitForURL(({ pathname }) => pathname !== '/welcome');
    const [account] = await this.#server.sql<Pick<Visitor, 'userId' | 'pagerId' | 'name'>>(
      'select id as "userId", pager_id as "pagerId", display_name as name from users where email = $1',
      [email],
    );
    Object.assign(this, account, { email });
  }

  /** From Welcome, past the first pager check, to Home. */
  async signUp(email: string, name: string): Promise<void> {
    await this.signIn(email, name);
    await this.page.waitForURL('/pager-check');
    await this.page.goBack();
    await this.testId('home').waitFor();
  }

  /** From Home. */
  async requestConnection(pagerId: string): Promise<void> {
    await this.button('Add contact').first().click();
    await this.field('Their pager ID').fill(pagerId);
    await this.button('Send request').click();
  }

  /** From Home. */
  async openThread(name: string): Promise<void> {
    await this.face(name).click();
    await this.page.waitForURL('/thread/*');
  }

  /** Back through the history, so without a page load. */
  async goHome(): Promise<void> {
    while (new URL(this.page.url()).pathname !== '/') {
      const from = this.page.url();
      await this.page.goBack();
      await this.page.waitForURL(({ href }) => href !== from);
    }
    await this.testId('home').waitFor();
  }

  /** A press of a fixed length would end too soon whenever the page's own timer runs late. */
  async holdUntil(target: Locator, result: Locator): Promise<void> {
    await target.hover();
    await this.page.mouse.down();
    await result.waitFor();
    await this.page.mouse.up();
  }

  /** Closes the cards that announce nudges and requests, which cover the top of the screen for a few seconds. */
  async dismissNotices(): Promise<void> {
    await this.page.evaluate(() => {
      for (const button of document.querySelectorAll<HTMLElement>('[data-testid=notice] [role=button]')) button.click();
    });
  }

  /** As when the tab goes to the background, which a headless browser never does by itself. */
  async setHidden(hidden: boolean): Promise<void> {
    await evaluateUntouched(
      this.page,
      `Object.defineProperties(document, {
        hidden: { value: ${hidden}, configurable: true },
        visibilityState: { value: '${hidden ? 'hidden' : 'visible'}', configurable: true },
      });
      document.dispatchEvent(new Event('visibilitychange'))`,
    );
  }
}
