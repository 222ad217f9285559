export const RADIUS = {
  header: 28,
  sheet: 28,
  card: 20,
  control: 14,
  iconButton: 12,
  pill: 999,
};

export const SPACING = {
  screen: 20,
  card: 16,
  gap: 12,
  small: 8,
  tiny: 4,
};

export const MIN_TOUCH_SIZE = 44;

export const CONTROL_HEIGHT = 50;

/** The font scale limit of text in fixed chrome, such as headers and tabs. */
export const CHROME_MAX_FONT_SCALE = 1.3;

export const TYPOGRAPHY = {
  title: { fontSize: 28, lineHeight: 34, fontWeight: '700' },
  section: { fontSize: 20, lineHeight: 26, fontWeight: '700' },
  rowTitle: { fontSize: 16, lineHeight: 21, fontWeight: '700' },
  body: { fontSize: 15, lineHeight: 21, fontWeight: '400' },
  bodyMedium: { fontSize: 15, lineHeight: 21, fontWeight: '500' },
  variety: { fontSize: 15, lineHeight: 20, fontStyle: 'italic' },
  label: { fontSize: 13, lineHeight: 18, fontWeight: '600' },
  caption: { fontSize: 13, lineHeight: 18, fontWeight: '400' },
  badge: { fontSize: 11, lineHeight: 15, fontWeight: '700' },
};
