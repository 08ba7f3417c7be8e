import { type ReactElement, type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { DistanceStepper } from "@/components/DistanceStepper";
import { IconButton } from "@/components/IconButton";
import { ListGroup } from "@/components/ListGroup";
import { ListRow } from "@/components/ListRow";
import { Stepper } from "@/components/Stepper";
import { SPACING } from "@/constants/theme";
import { MIN_TRACK_LENGTH_M } from "@/lib/domain/limits";
import type { LayTargets, Template } from "@/lib/templates/templates";

import { TemplateSheet } from "./TemplateSheet";

interface TemplateFieldProps {
  /** With the targets as the user has edited them. */
  template: Template | null;
  onChoose: (template: Template | null) => void;
  onTargetsChange: (targets: LayTargets) => void;
}

const MAX_TARGET_LENGTH_M = 2950;
const MAX_TARGET_COUNT = 12;
const COUNT_RANGE = { min: 0, max: MAX_TARGET_COUNT, step: 1, formatValue: String };

function TargetRow({ label, children }: { label: string; children: ReactNode }): ReactElement {
  return (
    <View style={styles.row}>
      <AppText variant="smallStrong" style={styles.label}>
        {label}
      </AppText>
      <View style={styles.stepper}>{children}</View>
    </View>
  );
}

export function TemplateField({
  template,
  onChoose,
  onTargetsChange,
}: TemplateFieldProps): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (!template) {
    return (
      <>
        <ListGroup>
          <ListRow
            icon="clipboard"
            title="Use a template"
            subtitle="A live checklist for a test"
            onPress={() => setIsSheetOpen(true)}
          />
        </ListGroup>
        <TemplateSheet
          isOpen={isSheetOpen}
          onChoose={onChoose}
          onClose={() => setIsSheetOpen(false)}
        />
      </>
    );
  }

  const { targets } = template;
  const guideNote = `A guide only. Check the current rules with ${template.ruleSource}.`;
  return (
    <ListGroup footnote={[template.remark, guideNote].filter(Boolean).join(" ")}>
      <ListRow
        icon="clipboard"
        title={template.name}
        subtitle={template.country}
        trailing={<IconButton label="Remove template" icon="x" onPress={() => onChoose(null)} />}
      />
      <TargetRow label="Length">
        <DistanceStepper
          label="Length"
          valueM={targets.lengthM}
          minM={MIN_TRACK_LENGTH_M}
          maxM={MAX_TARGET_LENGTH_M}
          step={50}
          onChange={(lengthM) => onTargetsChange({ ...targets, lengthM })}
        />
      </TargetRow>
      <TargetRow label="Corners">
        <Stepper
          {...COUNT_RANGE}
          label="Corners"
          value={targets.cornerCount}
          onChange={(cornerCount) => onTargetsChange({ ...targets, cornerCount })}
        />
      </TargetRow>
      <TargetRow label="Wound beds">
        <Stepper
          {...COUNT_RANGE}
          label="Wound beds"
          value={targets.woundBedCount}
          onChange={(woundBedCount) => onTargetsChange({ ...targets, woundBedCount })}
        />
      </TargetRow>
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  label: { flex: 1 },
  stepper: { minWidth: 176 },
});
