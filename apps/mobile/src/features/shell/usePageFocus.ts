import { useEffect, useRef } from 'react';

function isShown(element: Element | null | undefined): element is HTMLElement {
  return element instanceof HTMLElement && element !== document.body && element.getClientRects().length > 0;
}

function focusHeading(): void {
  const heading = [...document.querySelectorAll('main h1')].find(isShown);
  if (!heading) return;
  heading.tabIndex = -1;
  heading.focus({ preventScroll: true });
}

/**
 * A screen that goes out of view takes the focus with it, which strands keyboards and screen readers. The focus goes
 * back to where it last was on the screen that is now open, or else to its heading.
 */
export function usePageFocus(path: string): void {
  const lastFocused = useRef(new Map<string, WeakRef<Element>>());
  useEffect(() => {
    const byPath = lastFocused.current;
    const frame = requestAnimationFrame(() => {
      if (byPath.size === 0 || isShown(document.activeElement)) return;
      const previous = byPath.get(path)?.deref();
      if (isShown(previous)) previous.focus({ preventScroll: true });
      else focusHeading();
    });
    const remember = ({ target }: FocusEvent): void => void byPath.set(path, new WeakRef(target as Element));
    document.addEventListener('focusin', remember);
    return () => {
      cancelAnimationFrame(frame);
      document.removeEventListener('focusin', remember);
    };
  }, [path]);
}
