import { type ReactElement, useRef } from "react";
import { StyleSheet, View } from "react-native";
import { ActionTileRow } from "@/components/ActionTileRow";

import { SPACING } from "@/constants/theme";
import { useServices } from "@/contexts/ServicesContext";
import { useToast } from "@/contexts/ToastContext";
import { useLayoutSize } from "@/hooks/useLayoutSize";
import { formatCode } from "@/lib/social/codes";

import { CodeCard, type CodeCardProps } from "./CodeCard";

interface ShareableCodeProps extends CodeCardProps {
  /** The text that "Send text" shares. */
  invitation: string;
}

const IMAGE_WIDTH_PX = 1080;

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
      <ActionTileRow
        actions={[
          { label: "Send text", icon: "send", onPress: () => sharing.shareText(invitation) },
          { label: "Send image", icon: "image", onPress: sendImage },
          { label: "Copy code", icon: "copy", onPress: copyCode },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  column: { gap: SPACING.md },
});
