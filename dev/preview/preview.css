/* Corrections for the browser, so that the preview looks as the app does on a phone. */

body {
  background: var(--surface-secondary) !important;
}

#root {
  max-width: 430px;
  margin: 0 auto;
  overflow: clip;
}

* {
  scrollbar-width: none;
  text-rendering: geometricPrecision;
}

input,
textarea {
  min-width: 0;
  outline: none;
  resize: none;
}

.input__input:focus {
  box-shadow: inset 0 0 0 1.5px var(--accent);
}

input[autocomplete='one-time-code'] {
  opacity: 0 !important;
}

[role='switch'][aria-checked='true'] .switch__thumb {
  inset-inline-start: 18px !important;
}

/* Focusing an input in a sheet that is still sliding in would scroll the sheet's containers. */
div[class*='r-overflow-']:has([role='dialog']),
div[style*='overflow']:has([role='dialog']) {
  overflow: clip !important;
}

textarea {
  field-sizing: content;
}

/* Reanimated's web runtime pins a toast to page coordinates after its entering animation. */
div:has(> .toast__root) {
  inset: 0 0 auto !important;
  width: auto !important;
}

/* A smaller nested text with an inherited line height would make its line taller. */
.tabular-nums > span {
  line-height: 1;
}

/* Browsers have no box-none, so the toast's full-screen container would intercept every tap. */
.pointer-events-box-none {
  pointer-events: none;
}

.toast__root:not(.opacity-0) {
  pointer-events: auto;
}
