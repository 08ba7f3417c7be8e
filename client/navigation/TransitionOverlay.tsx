import { type PropsWithChildren, type ReactElement, useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";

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
  const [settledRouteKey, setSettledRouteKey] = useState(routeKey);

  useEffect(() => {
    const timer = setTimeout(() => setSettledRouteKey(routeKey), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, [routeKey]);

  return (
    <>
      {children}
      {settledRouteKey !== routeKey && <View collapsable={false} style={StyleSheet.absoluteFill} />}
    </>
  );
}
