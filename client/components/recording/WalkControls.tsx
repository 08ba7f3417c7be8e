import type { ReactElement } from "react";
import { View } from "react-native";

import { Button } from "@/components/Button";
import { EVENT_ICONS } from "@/components/map/Pin";
import { PIN_COLORS } from "@/constants/mapColors";
import { useServices } from "@/contexts/ServicesContext";
import { useRecorder, useRecorderState } from "@/hooks/recording/useRecorder";
import type { TouchLock } from "@/hooks/recording/useTouchLock";
import type { Track, WalkEventKind } from "@/lib/domain/records";
import type { LiveRecording } from "@/lib/recording/state";
import { EVENT_LABELS } from "@/lib/result/descriptions";

import { GloveButton, tileStyles } from "./GloveButton";
import { HoldButton } from "./HoldButton";
import { WalkStatusRow } from "./WalkStatusRow";

interface WalkControlsProps {
  live: LiveRecording;
  track: Track | null | undefined;
  touchLock: TouchLock;
}

export function WalkControls({ live, track, touchLock }: WalkControlsProps): ReactElement {
  const { feedback } = useServices();
  const recorder = useRecorder();
  const hasSaveError = useRecorderState((state) => state.hasSaveError);
  const { isLocked, unlock } = touchLock;

  function renderEventButton(kind: WalkEventKind): ReactElement {
    return (
      <GloveButton
        label={EVENT_LABELS[kind]}
        icon={EVENT_ICONS[kind]}
        fill={PIN_COLORS[kind]}
        tint={PIN_COLORS.content}
        count={live.events.filter((event) => event.kind === kind).length}
        isLocked={isLocked}
        labelVariant="smallStrong"
        onPress={() => {
          recorder.session?.addEvent(kind);
          feedback.playHaptic("heavy");
        }}
      />
    );
  }

  function stopWalk(): Promise<void> {
    feedback.playHaptic("success");
    return recorder.stop();
  }

  if (hasSaveError) {
    return <Button label="Save the walk" size="large" icon="refresh-cw" onPress={stopWalk} />;
  }
  return (
    <>
      {track && <WalkStatusRow live={live} track={track} isLocked={isLocked} />}
      <View style={tileStyles.row}>
        {renderEventButton("indicated")}
        {renderEventButton("put_back")}
      </View>
      {isLocked ? (
        <HoldButton key="unlock" label="Hold to unlock" icon="lock" onComplete={unlock} />
      ) : (
        <HoldButton key="stop" label="Hold to stop" icon="square" onComplete={stopWalk} />
      )}
    </>
  );
}
