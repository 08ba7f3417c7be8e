import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useState } from "react";

import { useDialog } from "@/contexts/DialogContext";
import { useSession } from "@/contexts/SessionContext";
import { useToast } from "@/contexts/ToastContext";
import { useDogs } from "@/hooks/data/records";
import { useExportWalk } from "@/hooks/files/useExportWalk";
import type { Track, Walk } from "@/lib/domain/records";
import { getTrimmableRange } from "@/lib/result/trimRange";
import { discardWalk } from "@/lib/storage/walks";

import { ActionSheet, type SheetAction } from "@/components/ActionSheet";
import type { SheetProps } from "@/components/Sheet";
import { MoveWalkSheet } from "./MoveWalkSheet";

interface WalkMenuProps extends Pick<SheetProps, "isOpen" | "onClose"> {
  track: Track;
  walk: Walk;
}

export function WalkMenu({ track, walk, ...sheet }: WalkMenuProps): ReactElement {
  const navigation = useNavigation();
  const { database } = useSession();
  const { confirm } = useDialog();
  const { showToast } = useToast();
  const exportWalk = useExportWalk();
  const [isMoveOpen, setIsMoveOpen] = useState(false);
  const { data: dogs = [] } = useDogs();
  const otherDogs = dogs.filter((dog) => !dog.archived && dog.id !== walk.dogId);
  const isInReview = walk.state === "review";
  const walkId = walk.id;

  async function confirmDiscard(): Promise<void> {
    const isConfirmed = await confirm({
      title: "Discard this walk?",
      message: "Its route, figures and notes will be deleted. The trail stays.",
      confirmLabel: "Discard walk",
      cancelLabel: "Keep walk",
      isDestructive: true,
    });
    if (!isConfirmed) return;
    discardWalk(database, walkId);
    navigation.goBack();
    showToast("Walk discarded");
  }

  const actions: (SheetAction | false)[] = [
    {
      title: "Share image",
      icon: "image",
      onPress: () => navigation.navigate("WalkImage", { walkId }),
    },
    {
      title: "Compare",
      icon: "columns",
      onPress: () => navigation.navigate("WalkCompare", { walkId }),
    },
    {
      title: "Open trail",
      icon: "trail",
      onPress: () => navigation.navigate("TrackDetail", { trackId: track.id }),
    },
    {
      title: "Back to the start",
      icon: "navigation",
      onPress: () => navigation.navigate("FindStart", { trackId: track.id }),
    },
    { title: "Export as GPX", icon: "download", onPress: () => exportWalk(walkId) },
    isInReview &&
      getTrimmableRange(walk.path) !== null && {
        title: "Trim walk",
        icon: "scissors",
        onPress: () => navigation.navigate("WalkTrim", { walkId }),
      },
    isInReview &&
      otherDogs.length > 0 && {
        title: "Move to another dog",
        icon: "dog",
        onPress: () => setIsMoveOpen(true),
      },
    isInReview && {
      title: "Discard walk",
      icon: "trash-2",
      isDestructive: true,
      onPress: confirmDiscard,
    },
  ];

  return (
    <>
      <ActionSheet {...sheet} title="This walk" actions={actions.filter((action) => !!action)} />
      <MoveWalkSheet
        track={track}
        walk={walk}
        dogs={otherDogs}
        isOpen={isMoveOpen}
        onClose={() => setIsMoveOpen(false)}
      />
    </>
  );
}
