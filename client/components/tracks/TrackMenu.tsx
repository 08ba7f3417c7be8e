import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useState } from "react";

import { ActionSheet } from "@/components/ActionSheet";
import { IconButton } from "@/components/IconButton";
import { useImportFile } from "@/hooks/files/useImportFile";
import { useSendTrackFile } from "@/hooks/files/useSendTrackFile";
import { useTrackActions } from "@/hooks/tracks/useTrackActions";
import type { Track } from "@/lib/domain/records";

interface TrackMenuProps {
  track: Track;
}

export function TrackMenu({ track }: TrackMenuProps): ReactElement {
  const navigation = useNavigation();
  const sendTrackFile = useSendTrackFile();
  const importFile = useImportFile();
  const { confirmDeleteTrack } = useTrackActions(track);
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton label="More actions" icon="more-horizontal" onPress={() => setIsOpen(true)} />
      <ActionSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={track.name}
        actions={[
          {
            title: "Edit",
            icon: "edit-2",
            onPress: () => navigation.navigate("TrackEdit", { trackId: track.id }),
          },
          {
            title: "Send as file",
            subtitle: "GPX. Works with no signal.",
            icon: "file",
            onPress: () => sendTrackFile(track),
          },
          {
            title: "Import a walk",
            subtitle: "Score a collar's GPX file on this trail",
            icon: "download",
            onPress: () => importFile(track.id),
          },
          { title: "Delete", icon: "trash-2", isDestructive: true, onPress: confirmDeleteTrack },
        ]}
      />
    </>
  );
}
