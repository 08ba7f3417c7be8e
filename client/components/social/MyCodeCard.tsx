import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { Sheet } from "@/components/Sheet";
import { ContourLines } from "@/components/tracks/ContourLines";
import { BRAND, RADIUS, SPACING } from "@/constants/theme";
import { useUser } from "@/contexts/SessionContext";
import { FixedTheme } from "@/contexts/ThemeContext";
import { type CodeLink, formatCode } from "@/lib/social/codes";
import { buildFriendInvitation } from "@/lib/social/invitations";

import { QrTile } from "./QrTile";
import { ShareableCode } from "./ShareableCode";

export function MyCodeCard(): ReactElement {
  const { friendCode, displayName } = useUser();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const link: CodeLink = { kind: "friend", code: friendCode };

  return (
    <>
      <FixedTheme scheme="dark">
        <View style={styles.card}>
          <ContourLines />
          <QrTile link={link} size={120} />
          <View style={styles.text}>
            <AppText variant="label" color="action">
              My code
            </AppText>
            <AppText variant="title" selectable>
              {formatCode(friendCode)}
            </AppText>
            <Button
              label="Share"
              accessibilityLabel="Share my code"
              icon="share-2"
              size="small"
              onPress={() => setIsSheetOpen(true)}
              style={styles.button}
            />
          </View>
        </View>
      </FixedTheme>
      <Sheet title="My code" isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)}>
        <ShareableCode
          link={link}
          title={displayName ?? "Train with me"}
          caption="Scan or type it to add me as a friend"
          invitation={buildFriendInvitation(friendCode)}
        />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.lg,
    padding: SPACING.lg,
    borderRadius: RADIUS.card,
    backgroundColor: BRAND.green,
    overflow: "hidden",
  },
  text: { flex: 1, gap: 2 },
  button: { alignSelf: "flex-start", marginTop: SPACING.sm },
});
