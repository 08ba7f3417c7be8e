// The casts restore the outlines' [lat, lon] tuples, which openapi-fetch widens to arrays.

import { type ApiClient, readData } from "@/lib/api/client";
import type { EncodedTrack } from "@/lib/storage/changes";

import type { FeedPage, FriendTrack, FriendTrackPage, PostRecords } from "./types";

export interface FriendTrackKey {
  userId: string;
  trackId: string;
}

export function fetchFeedPage(
  api: ApiClient,
  before: string | null,
  signal: AbortSignal,
): Promise<FeedPage> {
  return readData(api.GET("/feed", { params: { query: { before } }, signal })) as Promise<FeedPage>;
}

export function fetchPost(api: ApiClient, postId: string): Promise<PostRecords> {
  const request = api.GET("/feed/{postId}", { params: { path: { postId } } });
  return readData(request) as Promise<PostRecords>;
}

export function fetchFriendTrackPage(
  api: ApiClient,
  userId: string,
  before: string | null,
): Promise<FriendTrackPage> {
  const params = { path: { userId }, query: { before } };
  return readData(api.GET("/users/{userId}/tracks", { params })) as Promise<FriendTrackPage>;
}

export function fetchFriendTrack(api: ApiClient, path: FriendTrackKey): Promise<FriendTrack> {
  const request = api.GET("/users/{userId}/tracks/{trackId}", { params: { path } });
  return readData(request) as Promise<FriendTrack>;
}

/** A retry with the same `copyId` makes no second copy. */
export function requestFriendTrackCopy(
  api: ApiClient,
  path: FriendTrackKey,
  copyId: string,
): Promise<EncodedTrack> {
  const options = { params: { path }, body: { copyId } };
  const request = api.POST("/users/{userId}/tracks/{trackId}/copies", options);
  return readData(request) as Promise<EncodedTrack>;
}

/** The server answers a repeated `code` with the existing copy, whatever `copyId` is. */
export function requestShareCodeCopy(
  api: ApiClient,
  code: string,
  copyId: string,
): Promise<EncodedTrack> {
  const options = { params: { path: { code } }, body: { copyId } };
  return readData(api.POST("/share-codes/{code}/import", options)) as Promise<EncodedTrack>;
}
