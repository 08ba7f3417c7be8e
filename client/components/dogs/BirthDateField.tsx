import { formatISO } from "date-fns/formatISO";
import { parseISO } from "date-fns/parseISO";
import { subYears } from "date-fns/subYears";
import type { ReactElement } from "react";
import { type Control, useController } from "react-hook-form";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/Button";
import { Field } from "@/components/Field";
import { IconButton } from "@/components/IconButton";
import { SPACING } from "@/constants/theme";
import { useServices } from "@/contexts/ServicesContext";
import type { DogFormInput, DogFormValues } from "@/lib/forms/dogForm";

interface BirthDateFieldProps {
  control: Control<DogFormInput, unknown, DogFormValues>;
}

export function BirthDateField({ control }: BirthDateFieldProps): ReactElement {
  const { clock, views } = useServices();
  const { field, fieldState } = useController({ control, name: "birthDate" });
  const setDate = (date: Date | number): void =>
    field.onChange(formatISO(date, { representation: "date" }));

  return (
    <Field label="Birth date (optional)" error={fieldState.error?.message}>
      {field.value === null ? (
        <Button
          label="Add birth date"
          icon="calendar"
          variant="secondary"
          size="small"
          onPress={() => setDate(subYears(clock.now(), 1))}
          style={styles.add}
        />
      ) : (
        <View style={styles.row}>
          <View style={styles.picker}>
            <views.DatePicker
              mode="date"
              label="Birth date"
              value={parseISO(field.value).getTime()}
              maximum={clock.now()}
              onChange={setDate}
            />
          </View>
          <IconButton label="Remove birth date" icon="x" onPress={() => field.onChange(null)} />
        </View>
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  add: { alignSelf: "flex-start" },
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.sm },
  picker: { flex: 1 },
});
