import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { EmptyState } from "@/components/EmptyState";
import { IconButton } from "@/components/IconButton";
import { Screen } from "@/components/Screen";
import { AccessEndedState } from "@/components/social/AccessEndedState";
import { PagedList } from "@/components/social/PagedList";
import { SharedTrackCard } from "@/components/social/SharedTrackCard";
import { useDialog } from "@/contexts/DialogContext";
import { useToast } from "@/contexts/ToastContext";
import { useFriendshipActions, useFriendships } from "@/hooks/social/useFriendships";
import { useFriendTracks } from "@/hooks/social/useFriendTracks";
import { useHiddenCopyState } from "@/hooks/social/useHiddenCopyState";
import { isNotFoundError } from "@/lib/social/errors";
import { getOriginId } from "@/lib/social/hiddenCopies";
import type { Friendship, FriendTrackSummary } from "@/lib/social/types";
import type { ScreenProps } from "@/navigation/types";

interface FriendTrackItemProps {
  userId: string;
  track: FriendTrackSummary;
}

const CARD_HEIGHT = 112;

function FriendTrackItem({ userId, track }: FriendTrackItemProps): ReactElement {
  const navigation = useNavigation();
  const hasHiddenCopy = useHiddenCopyState(getOriginId(track)) !== "none";
  return (
    <SharedTrackCard
      track={track}
      outline={hasHiddenCopy ? null : track.outline}
      onPress={() => navigation.navigate("FriendTrack", { userId, trackId: track.id })}
    />
  );
}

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
      <Screen title={displayName}>
        <AccessEndedState message="You are no longer friends. Trails that you copied stay yours." />
      </Screen>
    );
  }
  return (
    <Screen
      title={displayName}
      isScrollable={false}
      headerRight={
        <IconButton label="Remove friend" icon="user-x" onPress={() => removeFriend(friendship)} />
      }
    >
      <PagedList
        query={query}
        onRefresh={query.refetch}
        itemHeight={CARD_HEIGHT}
        renderItem={(track) => <FriendTrackItem userId={userId} track={track} />}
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
