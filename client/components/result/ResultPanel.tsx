import { type ReactElement, type ReactNode, useRef } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import { SPACING } from "@/constants/theme";
import { useTheme } from "@/contexts/ThemeContext";
import { useLayoutSize } from "@/hooks/useLayoutSize";

import { SegmentedControl } from "@/components/SegmentedControl";

const SEGMENTS = ["Overview", "Charts", "Markers", "Conditions"] as const;
export type Segment = (typeof SEGMENTS)[number];

interface ResultPanelProps {
  header: ReactNode;
  segment: Segment;
  onSegmentChange: (segment: Segment) => void;
  bottomInset: number;
  /** The content of `segment`. */
  children: ReactNode;
}

const OPTIONS = SEGMENTS.map((segment) => ({ value: segment, label: segment }));

/** Scrolls beneath the map, with the segments sticking to its top. */
export function ResultPanel({
  header,
  segment,
  onSegmentChange,
  bottomInset,
  children,
}: ResultPanelProps): ReactElement {
  const { colors } = useTheme();
  const scrollRef = useRef<ScrollView>(null);
  const panel = useLayoutSize();
  const headerBox = useLayoutSize();
  const headerHeight = headerBox.size?.height ?? 0;

  function showSegment(next: Segment): void {
    onSegmentChange(next);
    scrollRef.current?.scrollTo({ y: next === "Overview" ? 0 : headerHeight });
  }

  return (
    <ScrollView
      ref={scrollRef}
      onLayout={panel.onLayout}
      stickyHeaderIndices={[1]}
      // Lets a short segment scroll the header away as a long one does.
      contentContainerStyle={{ minHeight: headerHeight + (panel.size?.height ?? 0) }}
    >
      <View onLayout={headerBox.onLayout}>{header}</View>
      <View style={[styles.segments, { backgroundColor: colors.page }]}>
        <SegmentedControl
          kind="tabs"
          label="Result sections"
          options={OPTIONS}
          value={segment}
          onChange={showSegment}
        />
      </View>
      <View style={[styles.content, { paddingBottom: SPACING.xl + bottomInset }]}>{children}</View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  segments: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.md, paddingBottom: SPACING.sm },
  content: { gap: SPACING.lg, paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs },
});
