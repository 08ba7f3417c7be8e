import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { ListGroup } from "@/components/ListGroup";
import { ListRow } from "@/components/ListRow";
import { MapThumbnail } from "@/components/map/MapThumbnail";
import { Screen } from "@/components/Screen";
import { SwitchRow } from "@/components/SwitchRow";
import { RADIUS, SPACING } from "@/constants/theme";
import type { TrackSummary } from "@/lib/domain/records";

interface ShareCodeFormProps {
  title: string;
  track: TrackSummary;
  onCreate: (isBlind: boolean) => Promise<void>;
}

/** A whole screen, with a preview of the trail as its recipient will see it. */
export function ShareCodeForm({ title, track, onCreate }: ShareCodeFormProps): ReactElement {
  const [isBlindChosen, setIsBlindChosen] = useState(false);
  const isBlind = isBlindChosen || track.hidden;
  return (
    <Screen
      title={title}
      footer={<Button label="Create code" icon="hash" onPress={() => onCreate(isBlind)} />}
    >
      <Card style={styles.preview}>
        <MapThumbnail trackOutline={isBlind ? null : track.outline} style={styles.map} />
        <View style={styles.caption}>
          <AppText variant="heading" numberOfLines={2}>
            {track.name}
          </AppText>
          <AppText variant="small" color="textSecondary">
            They see {isBlind ? "only the start" : "the route, markers and notes"}
          </AppText>
        </View>
      </Card>
      <ListGroup footnote="Anyone with the code gets their own copy of this trail. It works for 30 days, or until you revoke it.">
        {track.hidden ? (
          <ListRow icon="eye-off" title="Goes blind" subtitle="A hidden trail stays hidden" />
        ) : (
          <SwitchRow
            icon="eye-off"
            title="Send blind"
            subtitle="Also hides it among your own trails"
            value={isBlindChosen}
            onChange={setIsBlindChosen}
          />
        )}
      </ListGroup>
    </Screen>
  );
}

const styles = StyleSheet.create({
  preview: { flexGrow: 1, maxHeight: 440, gap: SPACING.xs, padding: SPACING.sm },
  map: { flexGrow: 1, minHeight: 120, borderRadius: RADIUS.md },
  caption: { gap: 2, padding: SPACING.sm },
});
