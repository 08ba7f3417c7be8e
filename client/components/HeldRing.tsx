import type { ReactElement } from "react";
import { View } from "react-native";

import { formatNumber, formatPercent, NO_VALUE } from "@/lib/format/units";

import { AppText } from "./AppText";
import { ProgressRing } from "./ProgressRing";

interface HeldRingProps {
  /** Null when there is no recording to judge the dog by. */
  heldPct: number | null;
}

const RING_SIZE = 92;

export function HeldRing({ heldPct }: HeldRingProps): ReactElement {
  return (
    <View
      accessible
      role="group"
      aria-label={`Held: ${heldPct === null ? "not recorded" : formatPercent(heldPct)}`}
    >
      <ProgressRing fraction={(heldPct ?? 0) / 100} size={RING_SIZE} thickness={8}>
        <AppText variant="figure" allowFontScaling={false}>
          {heldPct === null ? NO_VALUE : formatNumber(heldPct)}
          {heldPct !== null && (
            <AppText variant="captionStrong" allowFontScaling={false}>
              %
            </AppText>
          )}
        </AppText>
        <AppText variant="label" color="textSecondary" allowFontScaling={false}>
          Held
        </AppText>
      </ProgressRing>
    </View>
  );
}
