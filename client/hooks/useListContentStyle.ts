import type { ViewStyle } from "react-native";
import { SPACING } from "@/constants/theme";
import { useBottomInset } from "./useBottomInset";

/** The `contentContainerStyle` of a list of cards that fills a screen. */
export function useListContentStyle(): ViewStyle {
  return {
    flexGrow: 1,
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.sm,
    paddingBottom: useBottomInset() + SPACING.xxl,
  };
}
