import type { ReactElement } from "react";

import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import { RecordLoader } from "@/components/RecordLoader";
import { Screen } from "@/components/Screen";
import { SkeletonList } from "@/components/Skeleton";
import { ActiveShareCodes } from "@/components/social/ActiveShareCodes";
import { ShareCodeForm } from "@/components/social/ShareCodeForm";
import { useTrack } from "@/hooks/data/records";
import { useSendTrackFile } from "@/hooks/files/useSendTrackFile";
import { useShareCodes } from "@/hooks/social/useShareCodes";
import { isOfflineError } from "@/lib/api/errors";
import type { Track } from "@/lib/domain/records";
import { getUserMessage } from "@/lib/errors";
import type { ScreenProps } from "@/navigation/types";

interface ShareOptionsProps {
  track: Track;
}

const TITLE = "Share trail";

function ShareOptions({ track }: ShareOptionsProps): ReactElement {
  const { query, createCode, revokeCode } = useShareCodes(track.id);
  const sendTrackFile = useSendTrackFile();

  function renderFailure(error: Error): ReactElement {
    const isOffline = isOfflineError(error);
    return (
      <EmptyState
        icon={isOffline ? "wifi-off" : "alert-triangle"}
        title={isOffline ? "A code needs a connection" : "A code can't be made now"}
        message={
          isOffline
            ? "You can still hand the trail over as a file, by AirDrop, Quick Share or Bluetooth."
            : getUserMessage(error)
        }
        action={{ label: "Send as file", icon: "file", onPress: () => sendTrackFile(track) }}
      >
        <Button label="Try again" variant="ghost" onPress={query.refetch} />
      </EmptyState>
    );
  }

  if (query.data?.length) {
    return (
      <Screen title={TITLE}>
        <ActiveShareCodes
          track={track}
          shareCodes={query.data}
          onCreate={createCode}
          onRevoke={revokeCode}
        />
      </Screen>
    );
  }
  if (query.isSuccess) return <ShareCodeForm title={TITLE} track={track} onCreate={createCode} />;
  return (
    <Screen title={TITLE}>
      {query.isError ? renderFailure(query.error) : <SkeletonList heights={[280, 72]} />}
    </Screen>
  );
}

export function ShareTrackScreen({ route }: ScreenProps<"ShareTrack">): ReactElement {
  return (
    <RecordLoader query={useTrack(route.params.trackId)} noun="Trail">
      {(track) => <ShareOptions track={track} />}
    </RecordLoader>
  );
}
