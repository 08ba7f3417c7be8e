import { type ReactElement, useState } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { Sheet } from "@/components/Sheet";
import { SPACING } from "@/constants/theme";
import { useUser } from "@/contexts/SessionContext";
import { type CodeLink, formatCode } from "@/lib/social/codes";
import { buildFriendInvitation } from "@/lib/social/invitations";

import { BrandCard } from "./BrandCard";
import { QrTile } from "./QrTile";
import { ShareableCode } from "./ShareableCode";

export function MyCodeCard(): ReactElement {
  const { friendCode, displayName } = useUser();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const link: CodeLink = { kind: "friend", code: friendCode };

  return (
    <>
      <BrandCard picture={<QrTile link={link} size={104} />}>
        <AppText variant="label" color="action">
          My code
        </AppText>
        <AppText variant="figure" selectable>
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
      </BrandCard>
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
  button: { alignSelf: "flex-start", marginTop: SPACING.sm },
});
