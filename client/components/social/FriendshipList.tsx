import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { Avatar } from "@/components/Avatar";
import { Button } from "@/components/Button";
import { ListGroup } from "@/components/ListGroup";
import { ListRow } from "@/components/ListRow";
import { useFriendshipActions } from "@/hooks/social/useFriendships";
import { formatCount } from "@/lib/format/labels";
import { groupFriendships } from "@/lib/social/friendships";
import type { Friendship } from "@/lib/social/types";

import { IncomingRequestRow } from "./IncomingRequestRow";

interface FriendshipListProps {
  friendships: readonly Friendship[];
}

export function FriendshipList({ friendships }: FriendshipListProps): ReactElement {
  const navigation = useNavigation();
  const { deleteFriendship } = useFriendshipActions();
  const { incoming, accepted, outgoing } = groupFriendships(friendships);
  return (
    <>
      {incoming.length > 0 && (
        <ListGroup title="Requests" footnote="Friends see your trails and the walks that you post.">
          {incoming.map((request) => (
            <IncomingRequestRow key={request.id} request={request} />
          ))}
        </ListGroup>
      )}
      {accepted.length > 0 && (
        <ListGroup title={formatCount(accepted.length, "friend")}>
          {accepted.map(({ id, userId, displayName }) => (
            <ListRow
              key={id}
              leading={<Avatar name={displayName} />}
              title={displayName}
              subtitle="See trails"
              onPress={() => navigation.navigate("FriendTracks", { userId, displayName })}
            />
          ))}
        </ListGroup>
      )}
      {outgoing.length > 0 && (
        <ListGroup title="Waiting for an answer">
          {outgoing.map((request) => (
            <ListRow
              key={request.id}
              leading={<Avatar name={request.displayName} />}
              title={request.displayName}
              trailing={
                <Button
                  label="Cancel"
                  accessibilityLabel={`Cancel request to ${request.displayName}`}
                  variant="secondary"
                  size="small"
                  onPress={() => deleteFriendship(request)}
                />
              }
            />
          ))}
        </ListGroup>
      )}
    </>
  );
}
