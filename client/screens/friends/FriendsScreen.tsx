import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { ScrollView, StyleSheet } from "react-native";

import { EmptyState } from "@/components/EmptyState";
import { IconButton } from "@/components/IconButton";
import { Screen } from "@/components/Screen";
import { SkeletonList } from "@/components/Skeleton";
import { FriendshipList } from "@/components/social/FriendshipList";
import { MyCodeCard } from "@/components/social/MyCodeCard";
import { RequestErrorState } from "@/components/social/RequestErrorState";
import { StaleDataNotice } from "@/components/social/StaleDataNotice";
import { SPACING } from "@/constants/theme";
import { useFriendships } from "@/hooks/social/useFriendships";
import { useRefreshControl } from "@/hooks/social/useRefreshControl";
import { useBottomInset } from "@/hooks/useBottomInset";

export function FriendsScreen(): ReactElement {
  const navigation = useNavigation();
  const bottomInset = useBottomInset();
  const { data: friendships, error, refetch } = useFriendships();
  const refreshControl = useRefreshControl(refetch);
  const openAddFriend = (): void => navigation.navigate("AddFriend", {});

  function renderFriendships(): ReactElement {
    if (friendships?.length) {
      return (
        <>
          <StaleDataNotice error={error} onRetry={refetch} />
          <FriendshipList friendships={friendships} />
        </>
      );
    }
    if (error) return <RequestErrorState error={error} onRetry={refetch} />;
    if (!friendships) return <SkeletonList heights={[68, 68, 68]} />;
    return (
      <EmptyState
        icon="users"
        title="No friends yet"
        message="Swap trails and train together."
        action={{ label: "Add a friend", icon: "user-plus", onPress: openAddFriend }}
      />
    );
  }

  return (
    <Screen
      title="Friends"
      isTab
      isScrollable={false}
      headerRight={
        <>
          <IconButton
            label="Scan a code"
            icon="camera"
            onPress={() => navigation.navigate("ScanCode")}
          />
          <IconButton
            label="Add friend"
            icon="user-plus"
            variant="primary"
            onPress={openAddFriend}
          />
        </>
      }
    >
      <ScrollView
        refreshControl={refreshControl}
        contentContainerStyle={[styles.content, { paddingBottom: bottomInset + SPACING.lg }]}
      >
        <MyCodeCard />
        {renderFriendships()}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACING.lg, paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm },
});
