export const GUTTER = 16;
export const TOUCH_TARGET = 48;
export const RADIUS = {field: 12, card: 16, round: 999};
/** From this text scale on, things that stand side by side are stacked. */
export const LARGE_TEXT_SCALE = 1.4;

export const TYPE = {
  display: {size: 36, line: 46, weight: '600'},
  title: {size: 24, line: 31, weight: '600'},
  heading: {size: 18, line: 26, weight: '600'},
  body: {size: 16, line: 23, weight: '400'},
  label: {size: 14, line: 20, weight: '400'},
  help: {size: 13, line: 19, weight: '400'},
  caption: {size: 12, line: 17, weight: '400'},
} as const;
export type TypeVariant = keyof typeof TYPE;
