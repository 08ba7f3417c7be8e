import type { components } from "@/lib/api/generated";

type Schemas = components["schemas"];

/** A friend or a pending request, from the signed-in user's side. */
export type Friendship = Schemas["Friend"];
export type FriendRequestResult = Schemas["FriendRequestResult"];
export type FriendTrackSummary = Schemas["FriendTrackSummary"];
export type FriendTrackPage = Schemas["FriendTrackPage"];
export type FriendTrack = Schemas["FriendTrack"];
export type ShareCode = Schemas["ShareCodeRecord"];
export type Post = Schemas["Post"];
export type FeedPage = Schemas["FeedPage"];
export type PostRecords = Schemas["PostResult"];
