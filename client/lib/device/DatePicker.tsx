import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import type { ReactElement } from "react";
import { Platform, StyleSheet } from "react-native";

import { Button } from "@/components/Button";
import { useTheme } from "@/contexts/ThemeContext";
import { formatDate, formatDateTime } from "@/lib/format/time";
import type { DatePickerProps } from "@/lib/services/views";

function IosDatePicker({ mode, label, value, maximum, onChange }: DatePickerProps): ReactElement {
  const { colors, isDark } = useTheme();
  return (
    <DateTimePicker
      accessibilityLabel={label}
      mode={mode}
      display="compact"
      value={new Date(value)}
      maximumDate={new Date(maximum)}
      accentColor={colors.action}
      themeVariant={isDark ? "dark" : "light"}
      style={styles.iosPicker}
      onValueChange={(_, date) => onChange(date.getTime())}
    />
  );
}

/** Android has one dialog for the date and another for the time, which knows no maximum. */
function AndroidDatePicker(props: DatePickerProps): ReactElement {
  const { mode, value, maximum, onChange } = props;
  const saveDate = (date: Date): void => onChange(Math.min(date.getTime(), maximum));

  function openTimeDialog(date: Date): void {
    DateTimePickerAndroid.open({
      mode: "time",
      value: date,
      onValueChange: (_, dateAndTime) => saveDate(dateAndTime),
    });
  }

  function openDateDialog(): void {
    DateTimePickerAndroid.open({
      mode: "date",
      value: new Date(value),
      maximumDate: new Date(maximum),
      onValueChange: (_, date) => (mode === "date" ? saveDate(date) : openTimeDialog(date)),
    });
  }

  return (
    <Button
      label={mode === "date" ? formatDate(value) : formatDateTime(value)}
      variant="secondary"
      icon="calendar"
      onPress={openDateDialog}
    />
  );
}

export const DatePicker = Platform.OS === "ios" ? IosDatePicker : AndroidDatePicker;

const styles = StyleSheet.create({
  iosPicker: { alignSelf: "flex-start" },
});
