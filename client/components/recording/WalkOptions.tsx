import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { DistanceStepper } from "@/components/DistanceStepper";
import { ListGroup } from "@/components/ListGroup";
import { Notice } from "@/components/Notice";
import { SwitchRow } from "@/components/SwitchRow";
import { SPACING } from "@/constants/theme";
import { MAX_VOICE_INTERVAL_M, MIN_VOICE_INTERVAL_M } from "@/lib/domain/limits";
import type { Track } from "@/lib/domain/records";
import { hasMarkerAtEnd } from "@/lib/recording/autoEnd";
import { VOICE_INTERVAL_STEP, type WalkChoices } from "@/lib/recording/walkSetup";

interface WalkOptionsProps {
  track: Track;
  choices: WalkChoices;
  onChange: (change: Partial<WalkChoices>) => void;
}

export function WalkOptions({ track, choices, onChange }: WalkOptionsProps): ReactElement {
  return (
    <>
      <ListGroup>
        <SwitchRow
          icon="volume-2"
          title="Speak the distance"
          subtitle="Also with the screen off"
          value={choices.isVoiceOn}
          onChange={(isVoiceOn) => onChange({ isVoiceOn })}
        />
        {choices.isVoiceOn && (
          <View style={styles.stepper}>
            <DistanceStepper
              label="Voice interval"
              valueM={choices.voiceEveryM}
              minM={MIN_VOICE_INTERVAL_M}
              maxM={MAX_VOICE_INTERVAL_M}
              step={VOICE_INTERVAL_STEP}
              describe={(distance) => `Every ${distance}`}
              onChange={(voiceEveryM) => onChange({ voiceEveryM })}
            />
          </View>
        )}
        <SwitchRow
          icon="flag"
          title="End automatically"
          subtitle="At the last marker"
          value={choices.autoEnd}
          onChange={(autoEnd) => onChange({ autoEnd })}
        />
      </ListGroup>
      {choices.autoEnd && !hasMarkerAtEnd(track) && (
        <Notice
          tone="warning"
          title="The last marker is not at the end"
          message="The walk may end early, or not by itself at all."
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  stepper: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});
