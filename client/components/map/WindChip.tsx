import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import type { Units, Weather } from "@/lib/domain/records";
import { formatCompassPoint } from "@/lib/format/labels";
import { formatWindSpeed } from "@/lib/format/units";

import { AppText } from "@/components/AppText";
import { Icon } from "@/components/icons/Icon";
import { MAX_TEXT_SCALE } from "@/constants/textScale";
import { MapChip } from "./MapChip";

interface WindChipProps {
  wind: Pick<Weather, "windMs" | "windDirDeg">;
  units: Units;
}

/** The arrow points the way that the wind blows, on a map with north up. */
export function WindChip({ wind, units }: WindChipProps): ReactElement {
  const speed = formatWindSpeed(wind.windMs, units);
  return (
    <MapChip
      accessible
      role="img"
      aria-label={`Weather-model wind: ${speed} from the ${formatCompassPoint(wind.windDirDeg)}`}
    >
      <View style={{ transform: [{ rotate: `${wind.windDirDeg}deg` }] }}>
        <Icon name="arrow-down" size={16} color="action" />
      </View>
      <AppText
        variant="caption"
        color="textSecondary"
        maxFontSizeMultiplier={MAX_TEXT_SCALE.tight}
        style={styles.label}
      >
        <AppText variant="captionStrong" maxFontSizeMultiplier={MAX_TEXT_SCALE.tight}>
          {speed}
        </AppText>{" "}
        weather-model wind
      </AppText>
    </MapChip>
  );
}

const styles = StyleSheet.create({
  label: { flexShrink: 1 },
});
