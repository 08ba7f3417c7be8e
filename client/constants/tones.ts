import type { ColorName } from "./theme";

export type Tone = "neutral" | "accent" | "success" | "warning" | "danger";

/** Pairs of content and fill colours with a contrast of 4.5 or more. */
export const TONE_COLORS: Record<Tone, { content: ColorName; fill: ColorName }> = {
  neutral: { content: "text", fill: "raised" },
  accent: { content: "action", fill: "actionSoft" },
  success: { content: "success", fill: "successSoft" },
  warning: { content: "warning", fill: "warningSoft" },
  danger: { content: "danger", fill: "dangerSoft" },
};
