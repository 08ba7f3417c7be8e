/** How far text may grow with the phone's text size, as a `maxFontSizeMultiplier`. */
export const MAX_TEXT_SCALE = {
  body: 2,
  button: 1.5,
  /** Figures, titles and the labels that share their rows. */
  compact: 1.3,
  /** Text on a map or a live screen, and rows with no room to spare on a 360-point screen. */
  tight: 1.15,
} as const;
