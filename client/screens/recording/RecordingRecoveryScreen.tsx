import type { ReactElement } from "react";

import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { FigureRow } from "@/components/FigureRow";
import { RecoveryMap } from "@/components/recording/RecoveryMap";
import { Screen } from "@/components/Screen";
import { useRecorder, useRecorderState } from "@/hooks/recording/useRecorder";
import { useUnits } from "@/hooks/useUnits";
import { MS_PER_SECOND } from "@/lib/domain/time";
import { formatClockTime, formatStopwatch } from "@/lib/format/time";
import { formatNumber, getDistanceFigure } from "@/lib/format/units";

export function RecordingRecoveryScreen(): ReactElement | null {
  const recorder = useRecorder();
  const units = useUnits();
  const live = useRecorderState((state) => state.live);
  const isReceivingFixes = useRecorderState((state) => state.signal !== null);
  if (!live) return null;

  const { start, settings } = live.recording;
  const isWalk = settings.kind === "walk";
  const lastFixTime = live.position?.t ?? start;
  const message = isReceivingFixes
    ? "Spoorline was closed, but your walk is still being recorded."
    : "Spoorline was closed while recording. Everything up to then is kept.";
  return (
    <Screen
      title={isWalk ? "Unfinished walk" : "Unfinished trail"}
      footer={
        <>
          <Button label="Continue" icon="play" size="large" onPress={() => recorder.resume()} />
          <Button label="Finish" variant="secondary" onPress={() => recorder.stop()} />
        </>
      }
    >
      <AppText color="textSecondary">{message}</AppText>
      <RecoveryMap live={live} />
      <Card>
        <FigureRow
          figures={[
            { label: "Distance", ...getDistanceFigure(live.distanceM, units) },
            { label: "Time", value: formatStopwatch((lastFixTime - start) / MS_PER_SECOND) },
            isWalk
              ? { label: "Started", value: formatClockTime(start) }
              : { label: "Markers", value: formatNumber(live.markers.length) },
          ]}
        />
      </Card>
    </Screen>
  );
}
