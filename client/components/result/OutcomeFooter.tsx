import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { SPACING } from "@/constants/theme";
import { OUTCOMES, type Walk } from "@/lib/domain/records";
import { OUTCOME_LABELS } from "@/lib/format/labels";

import { AppText } from "../AppText";
import { Button } from "../Button";
import { Icon } from "../icons/Icon";
import { ScreenFooter } from "../ScreenFooter";
import { SegmentedControl } from "../SegmentedControl";
import type { WalkEditing } from "./types";

interface OutcomeFooterProps {
  walk: Pick<Walk, "state" | "outcome">;
  editing: WalkEditing;
}

const OPTIONS = OUTCOMES.map((value) => ({ value, label: OUTCOME_LABELS[value] }));

/** Keeps its layout after closing, so that a second tap on Close lands on nothing. */
export function OutcomeFooter({ walk, editing }: OutcomeFooterProps): ReactElement {
  return (
    <ScreenFooter>
      <View style={styles.row}>
        <View style={styles.outcomes}>
          <SegmentedControl
            label="Outcome"
            options={OPTIONS}
            value={walk.outcome}
            onChange={editing.setOutcome}
          />
        </View>
        {walk.state === "review" ? (
          <Button
            label="Close"
            accessibilityLabel="Close walk"
            disabled={walk.outcome === null}
            onPress={editing.closeWalk}
            style={styles.closure}
          />
        ) : (
          <View style={styles.closure}>
            <Icon name="check-circle" size={18} color="success" />
            <AppText variant="captionStrong" color="success">
              Closed
            </AppText>
          </View>
        )}
      </View>
    </ScreenFooter>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.sm },
  outcomes: { flex: 1 },
  closure: { minWidth: 76, alignItems: "center", paddingHorizontal: SPACING.md },
});
