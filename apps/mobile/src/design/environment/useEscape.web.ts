import { useEffectEvent, useLayoutEffect } from 'react';

const listeners: unknown[] = [];

/**
 * Only the newest user hears the key, and from the moment that it is in the page. A `Modal` starts to listen a few
 * renders later, so a quick Escape would leave an SOS counting down.
 */
export function useEscape(onEscape: () => void): void {
  const hear = useEffectEvent(onEscape);
  useLayoutEffect(() => {
    const listener = ({ key, repeat, isComposing }: KeyboardEvent): void => {
      if (key === 'Escape' && !repeat && !isComposing && listeners.at(-1) === listener) hear();
    };
    listeners.push(listener);
    // On the way down, because a text field keeps its keys from bubbling.
    document.addEventListener('keydown', listener, true);
    return () => {
      listeners.splice(listeners.indexOf(listener), 1);
      document.removeEventListener('keydown', listener, true);
    };
  }, []);
}
