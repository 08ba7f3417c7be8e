import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { EmptyState } from "@/components/EmptyState";
import { Screen } from "@/components/Screen";
import { PagedList } from "@/components/social/PagedList";
import { PostCard } from "@/components/social/PostCard";
import { PostSkeleton } from "@/components/social/PostSkeleton";
import { useSession } from "@/contexts/SessionContext";
import { useFeed } from "@/hooks/social/useFeed";
import { useNow } from "@/hooks/useNow";
import { MS_PER_MINUTE } from "@/lib/domain/time";

const CARD_HEIGHT = 360;

export function FeedScreen(): ReactElement {
  const navigation = useNavigation();
  const { userId } = useSession();
  const { query, refresh } = useFeed();
  const now = useNow(MS_PER_MINUTE);
  return (
    <Screen title="Feed" isTab isScrollable={false}>
      <PagedList
        query={query}
        onRefresh={refresh}
        itemHeight={CARD_HEIGHT}
        itemSkeleton={<PostSkeleton />}
        renderItem={(post) => <PostCard post={post} isOwn={post.authorId === userId} now={now} />}
        emptyState={
          <EmptyState
            icon="paw"
            title="No walks yet"
            message="The walks that you and your friends close and post appear here."
            action={{
              label: "Add a friend",
              icon: "user-plus",
              onPress: () => navigation.navigate("AddFriend", {}),
            }}
          />
        }
      />
    </Screen>
  );
}
