import { type ReactElement, useEffect } from "react";
import { type DimensionValue, StyleSheet, View } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from "react-native-reanimated";

import { RADIUS, SPACING } from "@/constants/theme";
import { useTheme } from "@/contexts/ThemeContext";

interface SkeletonProps {
  height: number;
  width?: DimensionValue;
  radius?: number;
}

interface SkeletonListProps {
  /** The height of each placeholder card, from the top. */
  heights?: number[];
}

const PULSE_DURATION_MS = 800;

export function Skeleton({ height, width, radius = RADIUS.card }: SkeletonProps): ReactElement {
  const { colors } = useTheme();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);
  return (
    <Animated.View
      style={[{ height, width, borderRadius: radius, backgroundColor: colors.raised }, pulseStyle]}
    />
  );
}

export function SkeletonList({ heights = [96, 96, 96] }: SkeletonListProps): ReactElement {
  return (
    <View accessible role="progressbar" aria-label="Loading" style={styles.list}>
      {heights.map((height, index) => (
        <Skeleton key={index} height={height} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.md },
});
