import type { PropsWithChildren, ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useDebouncedValue } from "@/hooks/useDebouncedValue";

interface TransitionOverlayProps extends PropsWithChildren {
  /** The key of the stack's top route. */
  routeKey: string;
}

const DOUBLE_TAP_INTERVAL_MS = 300;

/**
 * Absorbs touches just after the stack's top screen changes. Main buttons share one position, so
 * the second tap of a double tap on Finish would otherwise press Save trail.
 */
export function TransitionOverlay({ children, routeKey }: TransitionOverlayProps): ReactElement {
  const debouncedRouteKey = useDebouncedValue(routeKey, DOUBLE_TAP_INTERVAL_MS);

  return (
    <>
      {children}
      {debouncedRouteKey !== routeKey && (
        <View collapsable={false} style={StyleSheet.absoluteFill} />
      )}
    </>
  );
}
