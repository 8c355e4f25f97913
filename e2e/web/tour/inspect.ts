import type { Locator, Page } from 'playwright-core';

/** Whether the page still asks for frames, or runs an endless animation, after two seconds' worth of frames. */
export function keepsMoving(page: Page): Promise<boolean> {
  return page.evaluate(async () => {
    const real = window.requestAnimationFrame;
    let stillFrames = 0;
    window.requestAnimationFrame = (draw) => {
      stillFrames = 0;
      return real(draw);
    };
    for (let frame = 0; frame < 120 && stillFrames < 3; frame++) {
      await new Promise((resolve) => real(resolve));
      stillFrames = document.getAnimations().some(({ playState }) => playState === 'running') ? 0 : stillFrames + 1;
    }
    window.requestAnimationFrame = real;
    return stillFrames < 3;
  });
}

/** Whether none of it is scrolled away or cut off. */
export function isWhollyShown(target: Locator): Promise<boolean> {
  return target.evaluate(
    (element) =>
      new Promise<boolean>((resolve) => {
        new IntersectionObserver(([entry], observer) => {
          observer.disconnect();
          resolve((entry?.intersectionRatio ?? 0) > 0.99);
        }).observe(element);
      }),
  );
}

/** Words and controls that stick out of the window's sides or of their own button, and anything that scrolls sideways. */
export function overflowing(page: Page): Promise<string[]> {
  return page.evaluate(() => {
    const found: string[] = [];
    const sticksOut = (inner: DOMRect, outer: DOMRect): boolean =>
      inner.width > 0 && (inner.left < outer.left - 1 || inner.right > outer.right + 1);
    const screen = new DOMRect(0, 0, innerWidth, innerHeight);
    for (const element of document.querySelectorAll<HTMLElement>('html, body *')) {
      if (!element.checkVisibility()) continue;
      const { overflowX, textOverflow, webkitLineClamp } = getComputedStyle(element);
      const scrolls = element === document.documentElement || /auto|scroll/.test(overflowX);
      const name = (element.ariaLabel ?? element.textContent ?? '').slice(0, 60);
      if (scrolls && element.scrollWidth > element.clientWidth + 1) found.push(`scrolls sideways: ${name}`);
      if (
        element.matches('button, input, textarea, [role=switch]') &&
        sticksOut(element.getBoundingClientRect(), screen)
      )
        found.push(`control sticks out: ${name}`);
      const isCutOnPurpose = textOverflow === 'ellipsis' || webkitLineClamp !== 'none';
      if (isCutOnPurpose || element.firstChild?.nodeType !== Node.TEXT_NODE) continue;
      const words = document.createRange();
      words.selectNodeContents(element);
      const holder = element.closest('button')?.getBoundingClientRect() ?? screen;
      if (sticksOut(words.getBoundingClientRect(), holder)) found.push(`text sticks out: ${name}`);
    }
    return found;
  });
}

/** The app's own words that break across two lines. Only the bundled face counts, since a system's own varies in width. */
export function brokenWords(page: Page, typed: string[]): Promise<string[]> {
  return page.evaluate((someonesOwn) => {
    const found: string[] = [];
    for (const element of document.querySelectorAll('body *')) {
      const text = element.firstChild;
      if (!(text instanceof Text) || !element.checkVisibility()) continue;
      if (!getComputedStyle(element).fontFamily.includes('Nunito')) continue;
      for (const { 0: word, index } of text.data.matchAll(/\p{L}+/gu)) {
        const range = document.createRange();
        range.setStart(text, index);
        range.setEnd(text, index + word.length);
        const lines = new Set([...range.getClientRects()].map(({ top }) => top));
        if (lines.size > 1 && !someonesOwn.includes(word)) found.push(`word breaks: ${word}`);
      }
    }
    return found;
  }, typed.join(' '));
}

const TRANSLATED_OR_INSERTED = /\u202E.*?\u202C|\u2068.*?\u2069/g;
/** Pager IDs, units and addresses read the same in every language. */
const NOT_A_WORD = /\b[A-Z\d]{4}\b|\S*[@/]\S*/g;

/** In the pseudo-locale: shown or spoken text that neither went through translation nor was typed by someone. */
export async function untranslated(page: Page, typed: string[]): Promise<string[]> {
  const texts = await page.evaluate(() =>
    [...document.querySelectorAll('body *')]
      .filter((element) => element.checkVisibility() && !element.closest('svg'))
      .flatMap((element) => [
        element.ariaLabel ?? '',
        element.getAttribute('placeholder') ?? '',
        ...[...element.childNodes].map((node) => (node.nodeType === Node.TEXT_NODE ? (node.textContent ?? '') : '')),
      ]),
  );
  const longestFirst = typed.toSorted((a, b) => b.length - a.length);
  return texts.filter((text) => {
    const rest = longestFirst.reduce((left, words) => left.replaceAll(words, ''), text);
    return /[A-Za-z]{2}/.test(rest.replace(TRANSLATED_OR_INSERTED, '').replace(NOT_A_WORD, ''));
  });
}
