import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { FLOATING_SHADOW, SIZE, SPACING } from "@/constants/theme";
import { useBottomInset } from "@/hooks/useBottomInset";

import { Button, type ButtonProps } from "./Button";

/** The bottom padding that keeps a list's last row clear of a floating button. */
export const FLOATING_BUTTON_CLEARANCE = SIZE.gloveTarget + 2 * SPACING.lg;

export function FloatingButton(
  props: Pick<ButtonProps, "label" | "icon" | "onPress">,
): ReactElement {
  const bottom = useBottomInset() + SPACING.lg;
  return <Button {...props} size="large" style={[styles.button, { bottom }]} />;
}

const styles = StyleSheet.create({
  button: { position: "absolute", right: SPACING.lg, boxShadow: FLOATING_SHADOW },
});
