import { useNavigation } from "@react-navigation/native";

import type { WalkEditing } from "@/components/result/types";
import { useServices } from "@/contexts/ServicesContext";
import { useToast } from "@/contexts/ToastContext";
import { useLocalMutation } from "@/hooks/data/useLocalMutation";
import { useIsOnline } from "@/hooks/data/useSyncStatus";
import type { Track, Walk } from "@/lib/domain/records";
import { insertEvent, rescoreWalk } from "@/lib/result/walkEdits";
import { closeWalk, updateWalk, type WalkUpdate } from "@/lib/storage/walks";

function describeClosure(isShared: boolean, isOnline: boolean): string {
  if (!isShared) return "Walk closed";
  return isOnline ? "Walk closed and posted" : "Walk closed. It is posted when you have a signal.";
}

/** Saves each edit of the result at once. */
export function useWalkEditing(track: Track, walk: Walk, openNotes: () => void): WalkEditing {
  const { createId } = useServices();
  const navigation = useNavigation();
  const { showToast } = useToast();
  const isOnline = useIsOnline();
  const { mutate: saveUpdate } = useLocalMutation((database, update: WalkUpdate) =>
    updateWalk(database, walk.id, update),
  );
  const { mutate: saveClosure } = useLocalMutation((database) => {
    if (walk.outcome) closeWalk(database, walk.id, { outcome: walk.outcome });
  });

  return {
    openNotes,
    openTrim: () => navigation.navigate("WalkTrim", { walkId: walk.id }),
    undoTrim: () => saveUpdate(rescoreWalk(track, walk, { trim: null })),
    setOutcome: (outcome) => saveUpdate({ outcome }),
    setShared: (shared) => saveUpdate({ shared }),
    setMarkerOverrides: (markerOverrides) => saveUpdate({ markerOverrides }),
    addEvent: (kind, t) =>
      saveUpdate({ events: insertEvent(walk.events, { id: createId(), kind, t }) }),
    removeEvent: (id) => saveUpdate({ events: walk.events.filter((event) => event.id !== id) }),
    closeWalk: () =>
      saveClosure(undefined, {
        onSuccess: () => showToast(describeClosure(walk.shared, isOnline)),
      }),
  };
}
