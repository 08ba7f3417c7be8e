import { type ReactElement, useState } from "react";
import { View } from "react-native";

import { IconButton } from "@/components/IconButton";
import { MarkerIcon } from "@/components/MarkerIcon";
import { MARKER_COLORS, ON_MARKER_COLOR } from "@/constants/theme";
import { useServices } from "@/contexts/ServicesContext";
import { useTheme } from "@/contexts/ThemeContext";
import { useRecorder } from "@/hooks/recording/useRecorder";
import type { TouchLock } from "@/hooks/recording/useTouchLock";
import type { Marker, MarkerKind } from "@/lib/domain/records";
import { formatMarkerTitle, MARKER_KIND_LABELS } from "@/lib/format/labels";

import { GloveButton, tileStyles } from "./GloveButton";
import { HoldButton } from "./HoldButton";
import { LiveStatusRow } from "./LiveStatusRow";
import { MarkerNoteSheet } from "./MarkerNoteSheet";

interface LayControlsProps {
  markers: readonly Marker[];
  touchLock: TouchLock;
}

/** These share a row with Finish, which must stand apart from them. */
const QUIET_KINDS: MarkerKind[] = ["stop", "other"];

export function LayControls({ markers, touchLock }: LayControlsProps): ReactElement {
  const { colors } = useTheme();
  const { feedback } = useServices();
  const recorder = useRecorder();
  const [notedMarker, setNotedMarker] = useState<Marker | null>(null);
  const { isLocked, unlock } = touchLock;
  const lastMarker = markers.at(-1);
  const hint = isLocked ? "Locked. Hold a marker to place it." : null;

  function renderMarkerButton(kind: MarkerKind): ReactElement {
    const isQuiet = QUIET_KINDS.includes(kind);
    return (
      <GloveButton
        label={MARKER_KIND_LABELS[kind]}
        icon={kind}
        fill={isQuiet ? colors.raised : MARKER_COLORS[kind]}
        tint={isQuiet ? colors.text : ON_MARKER_COLOR}
        count={markers.filter((marker) => marker.kind === kind).length}
        isLocked={isLocked}
        onPress={() => {
          recorder.session?.placeMarker(kind);
          feedback.playHaptic("heavy");
        }}
      />
    );
  }

  return (
    <>
      <LiveStatusRow
        icon="map-pin"
        leading={lastMarker && <MarkerIcon kind={lastMarker.kind} size={32} />}
        title={lastMarker ? formatMarkerTitle(lastMarker) : "No markers yet"}
        subtitle={hint ?? (lastMarker ? lastMarker.note : "Tap one to place it where you stand.")}
      >
        {lastMarker && !isLocked && (
          <>
            <IconButton
              label="Add a note"
              icon="edit-3"
              onPress={() => setNotedMarker(lastMarker)}
            />
            <IconButton
              label="Undo last marker"
              icon="rotate-ccw"
              onPress={() => recorder.session?.undoMarker()}
            />
          </>
        )}
      </LiveStatusRow>
      <View style={tileStyles.row}>
        {renderMarkerButton("wound")}
        {renderMarkerButton("blood")}
        {renderMarkerButton("corner")}
      </View>
      <View style={tileStyles.row}>
        {renderMarkerButton("stop")}
        {renderMarkerButton("other")}
        {isLocked ? (
          <HoldButton shape="tile" label="Hold to unlock" icon="lock" onComplete={unlock} />
        ) : (
          <GloveButton
            label="Finish"
            icon="check"
            fill={colors.action}
            tint={colors.onAction}
            onPress={() => recorder.stop()}
          />
        )}
      </View>
      {notedMarker && <MarkerNoteSheet marker={notedMarker} onClose={() => setNotedMarker(null)} />}
    </>
  );
}
