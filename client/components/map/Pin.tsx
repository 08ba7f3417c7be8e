import { memo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { PIN_COLORS } from "@/constants/mapColors";
import { MARKER_COLORS } from "@/constants/theme";
import type { WalkEventKind } from "@/lib/domain/records";

import type { IconName } from "@/components/icons/Icon";
import { PinDisc } from "./PinDisc";
import { PinLabel } from "./PinLabel";
import { PIN_BOX } from "./pinLayout";
import type { MapPin, MapPosition } from "./types";

interface PinProps {
  pin: MapPin;
  isCollapsed?: boolean;
}

interface PositionPinProps {
  kind: MapPosition["kind"];
}

export const EVENT_ICONS: Record<WalkEventKind, IconName> = {
  indicated: "target",
  put_back: "corner-up-left",
};

export const Pin = memo(function Pin({ pin, isCollapsed = false }: PinProps): ReactElement {
  return (
    <View style={styles.box}>
      {pin.type === "start" && <PinDisc color={PIN_COLORS.start} size={22} icon="play" />}
      {pin.type === "start" && pin.hasLabel && (
        <PinLabel color={PIN_COLORS.start} text="Start" clearance={15} />
      )}
      {pin.type === "event" && (
        <PinDisc color={PIN_COLORS[pin.kind]} size={20} icon={EVENT_ICONS[pin.kind]} />
      )}
      {pin.type === "marker" && <PinDisc color={MARKER_COLORS[pin.kind]} size={10} />}
      {pin.type === "marker" && !isCollapsed && (
        <PinLabel
          color={MARKER_COLORS[pin.kind]}
          icon={pin.kind}
          text={String(pin.seq)}
          verdict={pin.verdict}
        />
      )}
    </View>
  );
});

export const PositionPin = memo(function PositionPin({ kind }: PositionPinProps): ReactElement {
  const isCursor = kind === "cursor";
  return (
    <View style={styles.box}>
      <View style={[styles.halo, { backgroundColor: PIN_COLORS[kind] }]} />
      <PinDisc
        color={PIN_COLORS[kind]}
        size={isCursor ? 24 : 20}
        icon={isCursor ? "paw" : undefined}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  box: { ...PIN_BOX, alignItems: "center", justifyContent: "center" },
  halo: { position: "absolute", width: 42, height: 42, borderRadius: 21, opacity: 0.22 },
});
