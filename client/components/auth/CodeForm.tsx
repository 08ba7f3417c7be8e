import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { TextField } from "@/components/TextField";
import { MAX_TEXT_SCALE } from "@/constants/textScale";
import { FONTS, SIZE, SPACING, TYPOGRAPHY } from "@/constants/theme";
import { useCodeEntry } from "@/hooks/account/useCodeEntry";
import type { CodeRequest, SignInResult } from "@/lib/account/signIn";

interface CodeFormProps {
  request: CodeRequest;
  onVerified: (result: SignInResult) => Promise<void>;
}

export function CodeForm({ request, onVerified }: CodeFormProps): ReactElement {
  const entry = useCodeEntry(request, onVerified);
  return (
    <View style={styles.form}>
      <AppText color="textSecondary">
        We sent a six-digit code to <AppText variant="bodyStrong">{request.email}</AppText>
      </AppText>
      <TextField
        label="Code"
        hint={entry.isResent ? "A new code is on its way." : "It works for 10 minutes."}
        error={entry.errorMessage}
        value={entry.code}
        onChangeText={entry.changeCode}
        onSubmitEditing={entry.submitCode}
        placeholder="••••••"
        autoFocus
        autoComplete="one-time-code"
        inputMode="numeric"
        maxFontSizeMultiplier={MAX_TEXT_SCALE.compact}
        style={styles.code}
      />
      <View style={styles.actions}>
        <Button label="Sign in" isLoading={entry.isVerifying} onPress={entry.submitCode} />
        {entry.resendDelayS > 0 ? (
          <View style={styles.countdown}>
            <AppText variant="small" color="textSecondary" align="center">
              No mail? You can resend in {entry.resendDelayS} s
            </AppText>
          </View>
        ) : (
          <Button label="Resend" icon="refresh-cw" variant="ghost" onPress={entry.resendCode} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: SPACING.lg },
  code: {
    minHeight: SIZE.gloveTarget,
    fontFamily: FONTS.bold,
    fontSize: TYPOGRAPHY.display.fontSize,
    letterSpacing: SPACING.sm,
    textAlign: "center",
  },
  actions: { gap: SPACING.xs },
  countdown: { minHeight: SIZE.button, justifyContent: "center" },
});
