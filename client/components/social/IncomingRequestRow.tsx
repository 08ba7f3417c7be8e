import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Avatar } from "@/components/Avatar";
import { Button } from "@/components/Button";
import { ListRow } from "@/components/ListRow";
import { SPACING } from "@/constants/theme";
import { useToast } from "@/contexts/ToastContext";
import { useFriendshipActions } from "@/hooks/social/useFriendships";
import type { Friendship } from "@/lib/social/types";

interface IncomingRequestRowProps {
  request: Friendship;
}

export function IncomingRequestRow({ request }: IncomingRequestRowProps): ReactElement {
  const { answerRequest } = useFriendshipActions();
  const { showToast } = useToast();
  const { displayName } = request;

  async function acceptRequest(): Promise<void> {
    await answerRequest(request, "accepted");
    showToast(`You and ${displayName} are now friends`);
  }

  return (
    <View>
      <ListRow
        leading={<Avatar name={displayName} />}
        title={displayName}
        subtitle="Wants to train with you"
      />
      <View style={styles.actions}>
        <Button
          label="Decline"
          accessibilityLabel={`Decline ${displayName}`}
          variant="secondary"
          size="small"
          onPress={() => answerRequest(request, "declined")}
          style={styles.action}
        />
        <Button
          label="Accept"
          accessibilityLabel={`Accept ${displayName}`}
          icon="check"
          size="small"
          onPress={acceptRequest}
          style={styles.action}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: "row", gap: SPACING.sm, padding: SPACING.lg, paddingTop: 0 },
  action: { flex: 1 },
});
