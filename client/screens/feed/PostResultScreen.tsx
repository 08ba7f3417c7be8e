import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useState } from "react";

import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import { ResultView } from "@/components/result/ResultView";
import { Screen } from "@/components/Screen";
import { SharedRecordLoader } from "@/components/social/SharedRecordLoader";
import { useSession } from "@/contexts/SessionContext";
import { type DecodedPost, usePost } from "@/hooks/social/useFeed";
import { useHiddenCopyState } from "@/hooks/social/useHiddenCopyState";
import type { ScreenProps } from "@/navigation/types";

const TITLE = "Walk";

function PostResult({ post, track, walk }: DecodedPost): ReactElement {
  const navigation = useNavigation();
  const isOwn = useSession().userId === post.authorId;
  const hiddenCopyState = useHiddenCopyState(post.trackOriginId);
  const [isRevealed, setIsRevealed] = useState(false);

  if (hiddenCopyState === "unwalked" && !isOwn && !isRevealed) {
    return (
      <Screen title={TITLE}>
        <EmptyState
          icon="eye-off"
          title="This shows your hidden trail"
          message={`You have “${post.trackName}” hidden and haven't walked it yet. This result shows the whole route.`}
          action={{ label: "Keep it hidden", onPress: navigation.goBack }}
        >
          <Button label="Show the result" variant="ghost" onPress={() => setIsRevealed(true)} />
        </EmptyState>
      </Screen>
    );
  }
  return (
    <ResultView
      track={track}
      walk={walk}
      dogName={post.dogName}
      subtitle={`Walked by ${isOwn ? "you" : post.authorName}`}
    />
  );
}

export function PostResultScreen({ route }: ScreenProps<"PostResult">): ReactElement {
  return (
    <SharedRecordLoader
      query={usePost(route.params.postId)}
      title={TITLE}
      accessEndedMessage="This walk was taken off the feed, or you are no longer friends."
    >
      {(decodedPost) => <PostResult {...decodedPost} />}
    </SharedRecordLoader>
  );
}
