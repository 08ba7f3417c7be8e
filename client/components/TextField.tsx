import { BottomSheetTextInput, useBottomSheetInternal } from "@gorhom/bottom-sheet";
import { type ReactElement, type Ref, useState } from "react";
import { StyleSheet, TextInput, type TextInputProps, View } from "react-native";

import { FONTS, RADIUS, SIZE, SPACING, TYPOGRAPHY } from "@/constants/theme";
import { useTheme } from "@/contexts/ThemeContext";

import { AppText } from "./AppText";
import { Field, type FieldProps } from "./Field";

export interface TextFieldProps extends TextInputProps, Omit<FieldProps, "children"> {
  /** A unit shown after the text. */
  suffix?: string;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hint,
  error,
  suffix,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { colors, isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  // A sheet moves clear of the keyboard only for its own kind of input.
  const isInSheet = useBottomSheetInternal(true) !== null;
  // The two take the same props, and differ only in the declared type of `ref`.
  const Input = isInSheet ? (BottomSheetTextInput as unknown as typeof TextInput) : TextInput;
  const idleBorderColor = isFocused ? colors.action : colors.border;

  return (
    <Field label={label} hint={hint} error={error}>
      <View
        style={[
          styles.box,
          { backgroundColor: colors.surface, borderColor: error ? colors.danger : idleBorderColor },
        ]}
      >
        <Input
          aria-label={label}
          placeholderTextColor={colors.textSecondary}
          keyboardAppearance={isDark ? "dark" : "light"}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            inputProps.multiline && styles.multiline,
            suffix !== undefined && styles.beforeSuffix,
            { color: colors.text },
            style,
          ]}
          {...inputProps}
        />
        {suffix && (
          <AppText color="textSecondary" style={styles.suffix}>
            {suffix}
          </AppText>
        )}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  box: { flexDirection: "row", alignItems: "center", borderWidth: 1, borderRadius: RADIUS.input },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: SIZE.input - 2,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.input,
    fontFamily: FONTS.regular,
    fontSize: TYPOGRAPHY.body.fontSize,
  },
  multiline: {
    minHeight: 2 * SIZE.input,
    maxHeight: 4 * SIZE.input,
    paddingVertical: SPACING.md,
    textAlignVertical: "top",
  },
  beforeSuffix: { paddingRight: SPACING.xs },
  suffix: { paddingRight: SPACING.lg },
});
