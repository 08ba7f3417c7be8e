import type { TextStyle } from "react-native";

import type { MarkerKind } from "@/lib/domain/records";

export const BRAND = { green: "#1B3A27", deepGreen: "#0A1612", gold: "#D4AF37" } as const;

const LIGHT_COLORS = {
  page: "#FFFFFF",
  surface: "#F5F5F5",
  raised: "#EBEBEB",
  border: "#E0E0E0",
  text: "#1A1A1A",
  textSecondary: "#666666",
  action: BRAND.green as string,
  onAction: "#FFFFFF",
  actionSoft: "#E3EDE6",
  success: "#17693B",
  successSoft: "#DFF1E5",
  warning: "#7A5200",
  warningSoft: "#FBF0D3",
  danger: "#B3261E",
  dangerSoft: "#FBE6E4",
  onDanger: "#FFFFFF",
  scrim: "rgba(10, 22, 18, 0.55)",
  trail: "#1565D8",
  walk: "#F07C00",
  outside: "#D81E2C",
  comparison: "#8E3FC9",
};

export type ThemeColors = typeof LIGHT_COLORS;
export type ColorName = keyof ThemeColors;
export type ColorScheme = "light" | "dark";

const DARK_COLORS: ThemeColors = {
  page: BRAND.deepGreen,
  surface: "#162B1F",
  raised: "#1E382A",
  border: "#2D4D38",
  text: "#ECEDEE",
  textSecondary: "#9BA1A6",
  action: BRAND.gold,
  onAction: BRAND.deepGreen,
  actionSoft: "#21402D",
  success: "#6FD69A",
  successSoft: "#16402A",
  warning: "#F0C964",
  warningSoft: "#3A3314",
  danger: "#FF9A90",
  dangerSoft: "#43201D",
  onDanger: BRAND.deepGreen,
  scrim: "rgba(0, 0, 0, 0.65)",
  trail: "#5AA7FF",
  walk: "#FFA033",
  outside: "#FF5A5F",
  comparison: "#C792F5",
};

export const COLORS: Record<ColorScheme, ThemeColors> = { light: LIGHT_COLORS, dark: DARK_COLORS };

/** The same in both schemes; each has a contrast of 4.5 or more with `ON_MARKER_COLOR`. */
export const MARKER_COLORS: Record<MarkerKind, string> = {
  wound: "#8E1B3A",
  blood: "#C62828",
  corner: "#2F5D8A",
  stop: "#7A5A12",
  other: "#55605A",
};
export const ON_MARKER_COLOR = "#FFFFFF";

export const SPACING = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 20,
  xxl: 24,
  large: 40,
} as const;

export const RADIUS = { sm: 8, input: 12, md: 16, card: 20, sheet: 28, pill: 999 } as const;

export const SIZE = { target: 44, input: 48, button: 52, gloveTarget: 64 } as const;

export const FLOATING_SHADOW = "0 4px 16px rgba(10, 22, 18, 0.22)";

export const FONTS = {
  regular: "Montserrat_400Regular",
  semiBold: "Montserrat_600SemiBold",
  bold: "Montserrat_700Bold",
} as const;

export const TYPOGRAPHY = {
  live: { fontFamily: FONTS.bold, fontSize: 48, lineHeight: 54, fontVariant: ["tabular-nums"] },
  display: { fontFamily: FONTS.bold, fontSize: 32, lineHeight: 40 },
  title: { fontFamily: FONTS.bold, fontSize: 24, lineHeight: 30 },
  figure: { fontFamily: FONTS.bold, fontSize: 20, lineHeight: 26, fontVariant: ["tabular-nums"] },
  heading: { fontFamily: FONTS.semiBold, fontSize: 18, lineHeight: 24 },
  bodyStrong: { fontFamily: FONTS.semiBold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: FONTS.regular, fontSize: 16, lineHeight: 24 },
  smallStrong: { fontFamily: FONTS.semiBold, fontSize: 14, lineHeight: 20 },
  small: { fontFamily: FONTS.regular, fontSize: 14, lineHeight: 20 },
  captionStrong: { fontFamily: FONTS.semiBold, fontSize: 12, lineHeight: 16 },
  caption: { fontFamily: FONTS.regular, fontSize: 12, lineHeight: 16 },
  label: {
    fontFamily: FONTS.semiBold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.4,
    textTransform: "uppercase",
  },
} satisfies Record<string, TextStyle>;
