html,
body {
  background: var(--canvas);
  -webkit-font-smoothing: antialiased;
  -webkit-tap-highlight-color: transparent;
}

/* Shows only if the app's bundle takes over a second to arrive. */
#root:empty::before {
  content: "";
  width: 28px;
  height: 28px;
  margin: auto;
  border: 4px solid color-mix(in srgb, var(--accent) 20%, transparent);
  border-top-color: var(--accent);
  border-radius: 50%;
  visibility: hidden;
  animation: waiting 0.75s linear 1s infinite;
}

@keyframes waiting {
  from {
    visibility: visible;
  }
  to {
    visibility: visible;
    rotate: 1turn;
  }
}

/* Two tones, so that the ring shows on any ground. */
:root :focus-visible {
  outline: 3px solid var(--ink);
  outline-offset: 2px;
  box-shadow: 0 0 0 2px var(--canvas);
}

:root :is(input, textarea):focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: -2px;
  box-shadow: none;
}

:root [data-focus-ring="inset"]:focus-visible {
  outline-offset: -3px;
  box-shadow: none;
}

:root [tabindex="-1"]:focus-visible {
  outline: none;
  box-shadow: none;
}

/* See `keepToasts`. */
body:has([data-toasts="below"]) [data-sonner-toaster][data-y-position] {
  top: 60%;
}

body:has([data-toasts="hidden"]) [data-sonner-toaster] {
  visibility: hidden;
}

::-webkit-calendar-picker-indicator {
  font-size: 0.6em;
  opacity: 0.7;
}

[data-initial]::before {
  content: attr(data-initial);
}
