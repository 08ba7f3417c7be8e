import { memo, type PropsWithChildren, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import type { Size } from "@/hooks/useLayoutSize";
import type { Projection } from "@/lib/analysis/projection";

import { Pin } from "./Pin";
import { layOutPins, PIN_BOX } from "./pinLayout";
import type { MapPin } from "./types";
import type { ScreenPoint, Viewport } from "./viewport";

interface PlainMapPinsProps {
  pins: readonly MapPin[];
  projection: Projection;
  viewport: Viewport;
  size: Size;
  scale: number;
}

interface PinAnchorProps extends ScreenPoint, PropsWithChildren {
  scale: number;
}

/** Centres a pin's box on a point of the view. */
export function PinAnchor({ x, y, scale, children }: PinAnchorProps): ReactElement {
  return (
    <View style={[styles.anchor, { transform: [{ translateX: x }, { translateY: y }, { scale }] }]}>
      {children}
    </View>
  );
}

export const PlainMapPins = memo(function PlainMapPins({
  pins,
  projection,
  viewport,
  size,
  scale,
}: PlainMapPinsProps): ReactElement[] {
  return layOutPins(pins, projection, viewport, size, scale).map(({ pin, x, y, isCollapsed }) => (
    <PinAnchor key={pin.id} x={x} y={y} scale={scale}>
      <Pin pin={pin} isCollapsed={isCollapsed} />
    </PinAnchor>
  ));
});

const styles = StyleSheet.create({
  anchor: { position: "absolute", left: -PIN_BOX.width / 2, top: -PIN_BOX.height / 2 },
});
