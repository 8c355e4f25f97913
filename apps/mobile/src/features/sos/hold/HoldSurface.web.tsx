import { type CSSProperties, type KeyboardEvent, type PointerEvent, type ReactElement, useId, useRef } from 'react';
import { radius } from '@/design';
import type { HoldSurfaceProps } from './hold-surface-contract';

const bare: CSSProperties = {
  padding: 0,
  border: 0,
  borderRadius: radius.pill,
  background: 'none',
  cursor: 'pointer',
  touchAction: 'none',
  userSelect: 'none',
  WebkitUserSelect: 'none',
  WebkitTouchCallout: 'none',
};

/** A key that is held down would go on to press Cancel, which takes the focus. */
function ignoreRepeatsOfThisPress(): void {
  const ignore = (event: globalThis.KeyboardEvent): void => {
    if (!event.repeat) {
      window.removeEventListener('keydown', ignore, true);
      return;
    }
    event.preventDefault();
    event.stopPropagation();
  };
  window.addEventListener('keydown', ignore, true);
}

export function HoldSurface({
  label,
  hint,
  onHoldStart,
  onHoldEnd,
  onActivate,
  children,
}: HoldSurfaceProps): ReactElement {
  const hintId = useId();
  const pointed = useRef(false);

  function onPointerDown(event: PointerEvent<HTMLButtonElement>): void {
    // VoiceOver's own pointer has no size.
    pointed.current = event.width > 0 || event.height > 0;
    if (!pointed.current || event.button !== 0) return;
    // Captured, a shaking finger may drift off the button and still hold it.
    event.currentTarget.setPointerCapture(event.pointerId);
    onHoldStart();
  }

  function onKeyDown(event: KeyboardEvent): void {
    if (event.key !== 'Enter' && event.key !== ' ') return;
    event.preventDefault();
    if (event.repeat) return;
    ignoreRepeatsOfThisPress();
    onActivate();
  }

  return (
    <button
      type="button"
      data-testid="sos-hold"
      data-focus-ring="outset"
      aria-label={label}
      aria-describedby={hintId}
      style={bare}
      onPointerDown={onPointerDown}
      onLostPointerCapture={onHoldEnd}
      onKeyDown={onKeyDown}
      onClick={(event) => {
        if (event.detail === 0 || !pointed.current) onActivate();
      }}
      onContextMenu={(event) => event.preventDefault()}
    >
      {children}
      <span id={hintId} hidden>
        {hint}
      </span>
    </button>
  );
}
