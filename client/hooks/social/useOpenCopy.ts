import { StackActions, useNavigation } from "@react-navigation/native";

import { useSession } from "@/contexts/SessionContext";
import { useToast } from "@/contexts/ToastContext";
import { storeCopy } from "@/lib/social/trackSharing";
import type { EncodedTrack } from "@/lib/storage/changes";

/** Stores a copy that the server has made, and replaces the current screen with its detail. */
export function useOpenCopy(): (copy: EncodedTrack, requestedId: string) => void {
  const session = useSession();
  const navigation = useNavigation();
  const { showToast } = useToast();
  return (copy, requestedId) => {
    storeCopy(session, copy);
    showToast(copy.id === requestedId ? "Added to your tracks" : "You already have this trail");
    // The user may have left while the request was in flight.
    if (navigation.isFocused()) {
      navigation.dispatch(StackActions.replace("TrackDetail", { trackId: copy.id }));
    }
  };
}
