import { useNavigation } from "@react-navigation/native";

import { useDialog } from "@/contexts/DialogContext";
import { useSession } from "@/contexts/SessionContext";
import { useToast } from "@/contexts/ToastContext";
import type { TrackSummary } from "@/lib/domain/records";
import { formatCount } from "@/lib/format/labels";
import { countTrackWalks } from "@/lib/storage/recordCounts";
import { isUsedByRecording } from "@/lib/storage/references";
import { deleteTrack, updateTrack } from "@/lib/storage/tracks";

interface TrackActions {
  hideTrack: () => void;
  confirmShowTrack: () => Promise<void>;
  confirmDeleteTrack: () => Promise<void>;
}

export function useTrackActions(track: TrackSummary): TrackActions {
  const { database } = useSession();
  const navigation = useNavigation();
  const { confirm } = useDialog();
  const { showToast, showError } = useToast();

  function hideTrack(): void {
    updateTrack(database, track.id, { hidden: true });
  }

  async function confirmShowTrack(): Promise<void> {
    const isConfirmed = await confirm({
      title: "Show the trail?",
      message: "Whoever looks at this phone will know where it goes, and can't work it blind.",
      confirmLabel: "Show trail",
      cancelLabel: "Keep hidden",
    });
    if (isConfirmed) updateTrack(database, track.id, { hidden: false });
  }

  async function confirmDeleteTrack(): Promise<void> {
    if (isUsedByRecording(database, track.id)) {
      return showError("This trail is being walked. Stop the walk first.");
    }
    const walkCount = countTrackWalks(database, track.id);
    const walks = `, with its ${formatCount(walkCount, "walk")} and any feed posts`;
    const isConfirmed = await confirm({
      title: "Delete this trail?",
      message: `“${track.name}” will be deleted${walkCount > 0 ? walks : ""}. This can't be undone.`,
      confirmLabel: "Delete trail",
      isDestructive: true,
    });
    if (!isConfirmed) return;
    deleteTrack(database, track.id);
    navigation.goBack();
    showToast("Trail deleted");
  }

  return { hideTrack, confirmShowTrack, confirmDeleteTrack };
}
