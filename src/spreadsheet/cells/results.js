// A cell reader returns `{values}`, some packet fields, or `{problem}`, the code
// of the cause. A truncated text has both. `isKeptInNotes` marks a readable cell
// that says more than its `values`.
export const EMPTY = { values: {} };

export const NOTE_ONLY = { values: {}, isKeptInNotes: true };

export const UNREADABLE = { problem: 'unreadable' };

/** Returns `value` under `field`; a null value is unreadable. */
export const toResult = (field, value) =>
  value === null ? UNREADABLE : { values: { [field]: value } };
