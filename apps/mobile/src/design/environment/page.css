html,
body {
  background: var(--canvas);
  -webkit-font-smoothing: antialiased;
  -webkit-tap-highlight-color: transparent;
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
