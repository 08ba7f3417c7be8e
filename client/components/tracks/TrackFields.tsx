import type { ReactElement } from "react";
import { type Control, useController } from "react-hook-form";
import { StyleSheet, View } from "react-native";

import { Chip } from "@/components/Chip";
import { ChipRow } from "@/components/ChipRow";
import { Field } from "@/components/Field";
import { FormTextField } from "@/components/FormTextField";
import { SegmentedControl } from "@/components/SegmentedControl";
import { SPACING } from "@/constants/theme";
import { useDogs } from "@/hooks/data/records";
import { useUnits } from "@/hooks/useUnits";
import { TRACK_TYPES } from "@/lib/domain/records";
import { TRACK_TYPE_LABELS } from "@/lib/format/labels";
import { getVolumeUnit } from "@/lib/format/units";
import type { TrackFormInput, TrackFormValues } from "@/lib/forms/trackForm";

export interface TrackFieldsProps {
  control: Control<TrackFormInput, unknown, TrackFormValues>;
}

const TYPE_OPTIONS = TRACK_TYPES.map((type) => ({
  value: type,
  label: TRACK_TYPE_LABELS[type],
  icon: type,
}));

export function TrackFields({ control }: TrackFieldsProps): ReactElement {
  const units = useUnits();
  const { field: type } = useController({ control, name: "type" });
  const { field: dogId } = useController({ control, name: "dogId" });
  const dogs = (useDogs().data ?? []).filter((dog) => !dog.archived || dog.id === dogId.value);
  return (
    <>
      <FormTextField control={control} name="name" label="Trail name" returnKeyType="done" />
      <Field label="Type">
        <SegmentedControl
          label="Type"
          options={TYPE_OPTIONS}
          value={type.value}
          onChange={type.onChange}
        />
      </Field>
      <View style={styles.columns}>
        <View style={styles.column}>
          <FormTextField
            control={control}
            name="bloodMl"
            label="Blood used"
            placeholder="Optional"
            suffix={getVolumeUnit(units)}
            inputMode="decimal"
          />
        </View>
        <View style={styles.column}>
          <FormTextField
            control={control}
            name="targetAgeH"
            label="Target age"
            placeholder="Optional"
            suffix="h"
            inputMode="decimal"
          />
        </View>
      </View>
      {dogs.length > 0 && (
        <Field label="Laid for">
          <ChipRow label="Laid for">
            <Chip
              label="Any dog"
              isSelected={dogId.value === null}
              onPress={() => dogId.onChange(null)}
            />
            {dogs.map((dog) => (
              <Chip
                key={dog.id}
                label={dog.name}
                icon="dog"
                isSelected={dog.id === dogId.value}
                onPress={() => dogId.onChange(dog.id)}
              />
            ))}
          </ChipRow>
        </Field>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: "row", gap: SPACING.md },
  column: { flex: 1 },
});
