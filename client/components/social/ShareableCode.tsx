import { type ReactElement, useRef } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { Icon, type IconName } from "@/components/icons/Icon";
import { RADIUS, SPACING } from "@/constants/theme";
import { useServices } from "@/contexts/ServicesContext";
import { useToast } from "@/contexts/ToastContext";
import type { Action } from "@/hooks/useGuardedAction";
import { useLayoutSize } from "@/hooks/useLayoutSize";
import { formatCode } from "@/lib/social/codes";

import { CodeCard, type CodeCardProps } from "./CodeCard";

interface ShareableCodeProps extends CodeCardProps {
  /** The text that "Send text" shares. */
  invitation: string;
}

interface CodeActionProps {
  label: string;
  icon: IconName;
  onPress: Action;
}

const IMAGE_WIDTH_PX = 1080;

function CodeAction({ label, icon, onPress }: CodeActionProps): ReactElement {
  return (
    <Card aria-label={label} onPress={onPress} style={styles.action}>
      <Icon name={icon} size={22} color="action" />
      <AppText variant="captionStrong" align="center">
        {label}
      </AppText>
    </Card>
  );
}

/** A code's card, with the three ways to pass it on. */
export function ShareableCode({ invitation, ...card }: ShareableCodeProps): ReactElement {
  const { sharing, views } = useServices();
  const { showToast } = useToast();
  const cardRef = useRef<View>(null);
  const { size, onLayout } = useLayoutSize();

  async function sendImage(): Promise<void> {
    if (!cardRef.current || !size) return;
    const height = Math.round((IMAGE_WIDTH_PX * size.height) / size.width);
    const uri = await views.captureView(cardRef.current, { width: IMAGE_WIDTH_PX, height });
    await sharing.shareFile(uri, { mimeType: "image/png", title: "Send code" });
  }

  async function copyCode(): Promise<void> {
    await sharing.copyText(formatCode(card.link.code));
    showToast("Code copied");
  }

  return (
    <View style={styles.column}>
      <CodeCard {...card} ref={cardRef} onLayout={onLayout} />
      <View style={styles.actions}>
        <CodeAction label="Send text" icon="send" onPress={() => sharing.shareText(invitation)} />
        <CodeAction label="Send image" icon="image" onPress={sendImage} />
        <CodeAction label="Copy code" icon="copy" onPress={copyCode} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { gap: SPACING.md },
  actions: { flexDirection: "row", gap: SPACING.sm },
  action: {
    flex: 1,
    alignItems: "center",
    gap: 6,
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.md,
  },
});
