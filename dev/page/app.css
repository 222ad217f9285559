html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

body {
  font-family:
    -apple-system, BlinkMacSystemFont, 'Segoe UI', Roboto, Helvetica, Arial,
    sans-serif;
}

#root {
  display: flex;
}

* {
  scrollbar-width: none;
}

/* A phone draws no focus ring around a text field, and lets it shrink. */
input,
textarea {
  min-width: 0;
  outline: none;
}

.date-time-picker {
  min-height: 44px;
  padding: 0 12px;
  border: 1px solid GrayText;
  border-radius: 12px;
  color-scheme: light dark;
  font: inherit;
}

.photo-dialog {
  width: 100%;
  border: 0;
  border-radius: 16px;
  box-sizing: border-box;
  color-scheme: light dark;
}

.photo-dialog form {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 12px;
}

.photo-dialog h1 {
  margin: 0 0 12px;
  font-size: 20px;
}

.photo-dialog button {
  min-height: 44px;
  padding: 6px;
  border: 0;
  border-radius: 10px;
  font: inherit;
  font-size: 13px;
  cursor: pointer;
}

.photo-dialog img {
  width: 100%;
  aspect-ratio: 1;
  object-fit: contain;
}

/*
 * On a phone, a covered screen keeps its layout. The browser navigators remove
 * it, and a list that measures its rows as empty then mounts all of them.
 */
#root [aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
