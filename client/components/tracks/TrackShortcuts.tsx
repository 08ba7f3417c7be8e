import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { ActionTileRow, type TileAction } from "@/components/ActionTileRow";

import { useTrackActions } from "@/hooks/tracks/useTrackActions";
import type { TrackSummary } from "@/lib/domain/records";

interface TrackShortcutsProps {
  track: TrackSummary;
}

export function TrackShortcuts({ track }: TrackShortcutsProps): ReactElement {
  const navigation = useNavigation();
  const { hideTrack, confirmShowTrack } = useTrackActions(track);
  const params = { trackId: track.id };
  const shortcuts: TileAction[] = [
    {
      label: "Find the start",
      icon: "compass",
      onPress: () => navigation.navigate("FindStart", params),
    },
    track.hidden
      ? { label: "Show trail", icon: "eye", onPress: confirmShowTrack }
      : { label: "Hide trail", icon: "eye-off", onPress: hideTrack },
    {
      label: "Share code",
      icon: "share",
      onPress: () => navigation.navigate("ShareTrack", params),
    },
  ];
  return <ActionTileRow actions={shortcuts} />;
}
