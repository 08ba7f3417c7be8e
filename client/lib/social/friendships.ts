import type { FriendRequestResult, Friendship } from "./types";

interface FriendshipGroups {
  incoming: Friendship[];
  outgoing: Friendship[];
  accepted: Friendship[];
}

export function groupFriendships(friendships: readonly Friendship[]): FriendshipGroups {
  const pending = friendships.filter(({ state }) => state === "pending");
  return {
    incoming: pending.filter(({ direction }) => direction === "incoming"),
    outgoing: pending.filter(({ direction }) => direction === "outgoing"),
    accepted: friendships.filter(({ state }) => state === "accepted"),
  };
}

/** Returns the ids of the users who are accepted friends in `previous` but not in `current`. */
export function listRemovedUserIds(
  previous: readonly Friendship[],
  current: readonly Friendship[],
): string[] {
  const currentUserIds = new Set(groupFriendships(current).accepted.map(({ userId }) => userId));
  return groupFriendships(previous)
    .accepted.map(({ userId }) => userId)
    .filter((userId) => !currentUserIds.has(userId));
}

export function describeRequestResult(result: FriendRequestResult): string {
  const { displayName, state, alreadyExisted } = result;
  if (state === "accepted") {
    return `You and ${displayName} are ${alreadyExisted ? "already" : "now"} friends`;
  }
  return alreadyExisted
    ? `You have already asked ${displayName}`
    : `Request sent to ${displayName}`;
}
