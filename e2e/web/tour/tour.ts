import type { Theme } from '@nudge/protocol';
import type { Locator } from 'playwright-core';
import type { Counterpart } from '../harness/counterpart.ts';
import type { Stage } from '../harness/stage.ts';
import type { Visitor } from '../harness/visitor.ts';

/** One state of one screen, standing still to be looked at. */
export interface Pose {
  name: string;
  theme: Theme;
  visitor: Visitor;
  /** The main action, or on a screen without one, what it is there to show. */
  main: Locator;
  /** It shows time or sound passing, so it moves even under reduced motion. */
  isLive: boolean;
  /** What people have typed so far, which no translation touches. */
  typed: string[];
}

interface PoseOptions {
  isLive?: boolean;
  /** Leaves the cards that announce nudges in view. */
  withNotices?: boolean;
  /** For a state that can be entered only once: it is seen in the first theme alone. */
  once?: boolean;
  /** For a state that a change of theme cannot reach, such as being offline: it is entered once for each theme. */
  enter?: () => Promise<unknown>;
  leave?: () => Promise<unknown>;
}

export type Look = (pose: Pose) => Promise<void>;

/** Sam's browser, and the means to stop and look at it in each theme. */
export class Tour {
  readonly stage: Stage;
  readonly sam: Visitor;
  /** Sam's other device, which changes the theme. Signed out, the app has only its first theme. */
  phone: Counterpart | null = null;
  readonly #themes: Theme[];
  readonly #look: Look;
  readonly #typed: string[] = [];

  constructor(stage: Stage, sam: Visitor, wanted: readonly Theme[], look: Look) {
    this.stage = stage;
    this.sam = sam;
    this.#themes = [...wanted];
    this.#look = look;
  }

  /** Marks words as someone's own. */
  typed(words: string): string {
    this.#typed.push(words);
    return words;
  }

  person(name: string, email?: string): Promise<Counterpart> {
    return this.stage.counterpart(this.typed(name), email);
  }

  async pose(name: string, main: Locator, options: PoseOptions = {}): Promise<void> {
    const { isLive = false, withNotices, once, enter, leave } = options;
    const inEveryTheme = this.phone && !once;
    for (const theme of inEveryTheme ? this.#themes : (['sunrise'] as const)) {
      await this.#wear(theme);
      await enter?.();
      await main.waitFor();
      if (!withNotices) await this.#clearNotices();
      await this.#look({ name, theme, visitor: this.sam, main, isLive, typed: this.#typed });
      await leave?.();
    }
    // The next pose starts in the theme that this one ended in.
    if (inEveryTheme) this.#themes.reverse();
  }

  /** By keyboard, since a passing card may cover the button. */
  async press(name: string | RegExp): Promise<void> {
    const enabled = this.sam.page.getByRole('button', { disabled: false });
    await this.sam.button(name).last().and(enabled).press('Enter');
  }

  /** Closes a sheet or a layer. */
  async escape(): Promise<void> {
    await this.sam.page.keyboard.press('Escape');
    await this.sam.page.locator('[aria-modal]').waitFor({ state: 'detached' });
  }

  async #wear(theme: Theme): Promise<void> {
    if (!this.phone || this.phone.engine.getState().me?.theme === theme) return;
    await this.phone.engine.account.updateProfile({ theme });
    await this.sam.page.waitForFunction((wanted) => JSON.parse(localStorage.preferences).theme === wanted, theme);
  }

  async #clearNotices(): Promise<void> {
    while ((await this.sam.page.getByTestId('notice').count()) > 0) await this.sam.dismissNotices();
  }
}
