import { zodResolver } from "@hookform/resolvers/zod";
import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useEffect } from "react";
import { useForm } from "react-hook-form";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { FormTextField } from "@/components/FormTextField";
import type { IconName } from "@/components/icons/Icon";
import { ListGroup } from "@/components/ListGroup";
import { ListRow } from "@/components/ListRow";
import { Notice } from "@/components/Notice";
import { Screen } from "@/components/Screen";
import { SIZE, TYPOGRAPHY } from "@/constants/theme";
import { getUserMessage } from "@/lib/errors";
import { createCodeFormSchema } from "@/lib/social/codeForm";
import { type CodeKind, formatCode } from "@/lib/social/codes";

interface CodeEntryScreenProps {
  kind: CodeKind;
  /** The route's parameters. Each new object fills the field, which never submits by itself. */
  prefill: { code?: string };
  /** Receives the normalized code. Its rejection shows beneath the field. */
  onSubmit: (code: string) => Promise<void>;
}

interface CodeEntryTexts {
  title: string;
  introduction: string;
  fieldLabel: string;
  submitLabel: string;
  icon: IconName;
  note: string;
}

const TEXTS: Record<CodeKind, CodeEntryTexts> = {
  friend: {
    title: "Add friend",
    introduction: "Your friend's code is at the top of their Friends tab.",
    fieldLabel: "Friend's code",
    submitLabel: "Send request",
    icon: "user-plus",
    note: "Once they accept, you see each other's trails and posted walks. Hidden trails show only their start.",
  },
  track: {
    title: "Import code",
    introduction: "Ask whoever laid the trail to open it and choose Share code.",
    fieldLabel: "Trail code",
    submitLabel: "Import trail",
    icon: "download",
    note: "You get your own copy to walk. If it was sent blind, you see only its start until the result.",
  },
};

export function CodeEntryScreen({ kind, prefill, onSubmit }: CodeEntryScreenProps): ReactElement {
  const navigation = useNavigation();
  const { title, introduction, fieldLabel, submitLabel, icon, note } = TEXTS[kind];
  const { control, handleSubmit, reset, setError, formState } = useForm({
    resolver: zodResolver(createCodeFormSchema(kind)),
    defaultValues: { code: "" },
  });

  useEffect(() => {
    if (prefill.code) reset({ code: formatCode(prefill.code) });
  }, [prefill, reset]);

  const submitCode = handleSubmit(({ code }) =>
    onSubmit(code).catch((error: unknown) => setError("code", { message: getUserMessage(error) })),
  );

  return (
    <Screen
      title={title}
      footer={
        <Button
          label={submitLabel}
          icon={icon}
          isLoading={formState.isSubmitting}
          onPress={() => submitCode()}
        />
      }
    >
      <AppText color="textSecondary">{introduction}</AppText>
      <FormTextField
        control={control}
        name="code"
        label={fieldLabel}
        hint="Type its 8 characters, or paste a link."
        placeholder="XXXX-XXXX"
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="go"
        onSubmitEditing={formState.isSubmitting ? undefined : submitCode}
        style={styles.input}
      />
      <ListGroup>
        <ListRow
          icon="camera"
          title="Scan a QR code"
          subtitle="Point the camera at their screen"
          onPress={() => navigation.navigate("ScanCode")}
        />
      </ListGroup>
      <Notice message={note} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: SIZE.gloveTarget,
    fontFamily: TYPOGRAPHY.heading.fontFamily,
    fontSize: TYPOGRAPHY.title.fontSize,
    letterSpacing: 2,
    textAlign: "center",
  },
});
