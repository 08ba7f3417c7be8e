import { type ReactElement, type ReactNode, useEffect, useMemo } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { TrailMap } from "@/components/map/TrailMap";
import type { MapCamera, MapLayers } from "@/components/map/types";
import { FLOATING_SHADOW, RADIUS, SPACING } from "@/constants/theme";
import { useTheme } from "@/contexts/ThemeContext";
import { useRecorder } from "@/hooks/recording/useRecorder";
import { useLayoutSize } from "@/hooks/useLayoutSize";

import { LiveHeader, type LiveHeaderProps } from "./LiveHeader";
import { LiveNotice } from "./LiveNotice";

interface LiveLayoutProps extends LiveHeaderProps {
  layers: MapLayers;
  mapSummary: string;
  /** The controls of the bottom panel. */
  children: ReactNode;
}

/** Location can be turned off from the phone's quick settings, of which the app hears nothing. */
const REFRESH_INTERVAL_MS = 3000;

/** A full-screen map between a floating panel of figures and a panel of controls. */
export function LiveLayout({
  layers,
  mapSummary,
  children,
  ...headerProps
}: LiveLayoutProps): ReactElement {
  const { colors } = useTheme();
  const safeArea = useSafeAreaInsets();
  const recorder = useRecorder();
  const header = useLayoutSize();
  const controls = useLayoutSize();
  const { position } = headerProps.live;
  const center = position ?? layers.pins.at(0)?.coordinate ?? null;
  const camera = useMemo<MapCamera>(() => ({ mode: "follow", center }), [center]);
  const { isLocked } = headerProps.touchLock;

  useEffect(() => {
    const timer = setInterval(() => void recorder.refresh(), REFRESH_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [recorder]);

  return (
    <View style={[styles.screen, { backgroundColor: colors.page }]}>
      <TrailMap
        layers={layers}
        summary={mapSummary}
        camera={camera}
        position={position && { kind: "device", coordinate: position }}
        insets={{ top: header.size?.height ?? 0, bottom: controls.size?.height ?? 0 }}
        isInteractive={!isLocked}
        style={StyleSheet.absoluteFill}
      />
      <View
        onLayout={header.onLayout}
        style={[styles.header, { paddingTop: safeArea.top + SPACING.sm }]}
      >
        <LiveHeader {...headerProps} />
        <ScrollView style={[styles.notices, isLocked && styles.inert]}>
          <LiveNotice />
        </ScrollView>
      </View>
      <View
        onLayout={controls.onLayout}
        style={[
          styles.controls,
          { backgroundColor: colors.page, paddingBottom: safeArea.bottom + SPACING.md },
        ]}
      >
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, justifyContent: "space-between" },
  header: { flexShrink: 1, paddingHorizontal: SPACING.md },
  notices: { flexGrow: 0, marginTop: SPACING.sm },
  inert: { pointerEvents: "none" },
  controls: {
    gap: SPACING.sm,
    padding: SPACING.md,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    boxShadow: FLOATING_SHADOW,
  },
});
