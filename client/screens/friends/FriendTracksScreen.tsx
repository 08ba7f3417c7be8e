import type { ReactElement } from "react";

import { EmptyState } from "@/components/EmptyState";
import { IconButton } from "@/components/IconButton";
import { Screen } from "@/components/Screen";
import { SkeletonList } from "@/components/Skeleton";
import { AccessEndedState } from "@/components/social/AccessEndedState";
import { FriendHeading } from "@/components/social/FriendHeading";
import { FriendTrackCard } from "@/components/social/FriendTrackCard";
import { PagedList } from "@/components/social/PagedList";
import { useDialog } from "@/contexts/DialogContext";
import { useToast } from "@/contexts/ToastContext";
import { useFriendshipActions, useFriendships } from "@/hooks/social/useFriendships";
import { useFriendTracks } from "@/hooks/social/useFriendTracks";
import { isNotFoundError } from "@/lib/api/errors";
import type { Friendship } from "@/lib/social/types";
import type { ScreenProps } from "@/navigation/types";

const TITLE = "Friend's trails";
const CARD_HEIGHT = 112;

export function FriendTracksScreen({
  navigation,
  route,
}: ScreenProps<"FriendTracks">): ReactElement {
  const { userId, displayName } = route.params;
  const { confirm } = useDialog();
  const { showToast } = useToast();
  const { deleteFriendship } = useFriendshipActions();
  const friendship = useFriendships().data?.find((candidate) => candidate.userId === userId);
  const query = useFriendTracks(userId);

  async function removeFriend(friend: Friendship): Promise<void> {
    const isConfirmed = await confirm({
      title: `Remove ${displayName}?`,
      message: "You stop seeing each other's trails and walks. Trails already copied stay.",
      confirmLabel: "Remove",
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await deleteFriendship(friend);
    showToast(`${displayName} was removed`);
    if (navigation.isFocused()) navigation.goBack();
  }

  if (!friendship || isNotFoundError(query.error)) {
    return (
      <Screen title={TITLE}>
        <AccessEndedState message="You are no longer friends. Trails that you copied stay yours." />
      </Screen>
    );
  }
  return (
    <Screen
      title={TITLE}
      isScrollable={false}
      headerRight={
        <IconButton label="Remove friend" icon="user-x" onPress={() => removeFriend(friendship)} />
      }
    >
      <PagedList
        query={query}
        onRefresh={query.refetch}
        header={<FriendHeading displayName={displayName} />}
        itemHeight={CARD_HEIGHT}
        itemSkeleton={<SkeletonList heights={[CARD_HEIGHT]} />}
        renderItem={(track) => <FriendTrackCard userId={userId} track={track} />}
        emptyState={
          <EmptyState
            icon="trail"
            title="No trails yet"
            message="The trails that your friend lays appear here, ready to copy and walk."
          />
        }
      />
    </Screen>
  );
}
