import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";

import { PIN_COLORS } from "@/constants/mapColors";
import { SPACING } from "@/constants/theme";
import { useUnits } from "@/hooks/useUnits";
import type { WalkEventKind } from "@/lib/domain/records";
import { describeMoment, EVENT_LABELS } from "@/lib/result/descriptions";

import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { IconButton } from "@/components/IconButton";
import { ListGroup } from "@/components/ListGroup";
import { EVENT_ICONS } from "@/components/map/Pin";
import { PinDisc } from "@/components/map/PinDisc";
import { SplitRow } from "@/components/SplitRow";
import type { ResultProps, WalkEditing } from "./types";

interface EventButtonsProps extends Pick<ResultProps, "replay"> {
  onAdd: WalkEditing["addEvent"];
}

const EVENT_KINDS: WalkEventKind[] = ["indicated", "put_back"];

function EventButtons({ replay, onAdd }: EventButtonsProps): ReactElement {
  const hasCursor = useStore(replay, (state) => state.cursor !== null);

  function addEventAtCursor(kind: WalkEventKind): void {
    const { cursor } = replay.getState();
    if (cursor !== null) onAdd(kind, cursor);
  }

  return (
    <View style={styles.adder}>
      <AppText variant="small" color="textSecondary">
        {hasCursor
          ? "Add a call at the replay's position."
          : "To add a call, first move the replay to the moment."}
      </AppText>
      <View style={styles.buttons}>
        {EVENT_KINDS.map((kind) => (
          <Button
            key={kind}
            label={EVENT_LABELS[kind]}
            accessibilityLabel={`Add ${EVENT_LABELS[kind]}`}
            variant="outline"
            size="small"
            disabled={!hasCursor}
            onPress={() => addEventAtCursor(kind)}
            style={styles.button}
          />
        ))}
      </View>
    </View>
  );
}

/** What the handler reported during the walk, or added in replay. */
export function EventList({ walk, analysis, replay, editing }: ResultProps): ReactElement | null {
  const units = useUnits();
  const canAdd = editing !== undefined && analysis.samples.length > 1;
  if (walk.events.length === 0 && !canAdd) return null;
  return (
    <ListGroup title="Handler's calls">
      {walk.events.map(({ id, kind, t }) => (
        <SplitRow
          key={id}
          leading={<PinDisc color={PIN_COLORS[kind]} size={36} icon={EVENT_ICONS[kind]} />}
          title={EVENT_LABELS[kind]}
          subtitle={describeMoment(t, analysis.samples, units)}
          onPress={() => replay.getState().seek(t)}
          control={
            editing && (
              <IconButton
                label={`Remove ${EVENT_LABELS[kind]}`}
                icon="trash-2"
                variant="plain"
                onPress={() => editing.removeEvent(id)}
              />
            )
          }
        />
      ))}
      {canAdd && <EventButtons replay={replay} onAdd={editing.addEvent} />}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  adder: { gap: SPACING.md, padding: SPACING.lg },
  buttons: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm },
  button: { flexGrow: 1 },
});
