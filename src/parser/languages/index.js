import { de } from './de';
import { en } from './en';
import { fr } from './fr';
import { nl } from './nl';

// A table entry is a comma-separated list of phrases, matched without regard to
// case or accents. `(a|b)` is a choice and `[a|b]` an optional choice. The
// longest phrase wins, and a phrase may appear under several keywords.
// docs/parser.md defines each keyword.
export const LANGUAGES = { en, nl, de, fr };
