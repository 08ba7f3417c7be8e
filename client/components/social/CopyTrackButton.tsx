import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useState } from "react";

import { Button } from "@/components/Button";
import { useServices } from "@/contexts/ServicesContext";
import { useSession } from "@/contexts/SessionContext";
import { useLocalQuery } from "@/hooks/data/useLocalQuery";
import { useOpenCopy } from "@/hooks/social/useOpenCopy";
import { type FriendTrackKey, requestFriendTrackCopy } from "@/lib/social/requests";
import { listTracksByOrigin } from "@/lib/storage/tracks";

interface CopyTrackButtonProps {
  trackKey: FriendTrackKey;
  originId: string;
}

/** Copies a friend's track, or opens the copy that the user has already. */
export function CopyTrackButton({ trackKey, originId }: CopyTrackButtonProps): ReactElement {
  const navigation = useNavigation();
  const { api } = useSession();
  const { createId } = useServices();
  const openCopy = useOpenCopy();
  // One id for every attempt, since the server may have made the copy although its reply was lost.
  const [copyId] = useState(createId);
  const { data: ownTrackId } = useLocalQuery(
    ["trackIdByOrigin", originId],
    (database) => listTracksByOrigin(database, originId)[0]?.id ?? null,
  );

  if (ownTrackId) {
    return (
      <Button
        label="Open in my tracks"
        icon="check"
        variant="outline"
        onPress={() => navigation.navigate("TrackDetail", { trackId: ownTrackId })}
      />
    );
  }
  return (
    <Button
      label="Copy to my tracks"
      icon="copy"
      onPress={async () => openCopy(await requestFriendTrackCopy(api, trackKey, copyId), copyId)}
    />
  );
}
