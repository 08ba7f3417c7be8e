import type { ReactElement } from "react";

import { useToast } from "@/contexts/ToastContext";
import { useLocalMutation } from "@/hooks/data/useLocalMutation";
import type { Dog, Track, Walk } from "@/lib/domain/records";
import { rescoreWalk } from "@/lib/result/walkEdits";
import { updateWalk } from "@/lib/storage/walks";

import { ActionSheet } from "@/components/ActionSheet";
import { DogAvatar } from "@/components/DogAvatar";
import type { SheetProps } from "@/components/Sheet";

interface MoveWalkSheetProps extends Pick<SheetProps, "isOpen" | "onClose"> {
  track: Track;
  walk: Walk;
  dogs: readonly Dog[];
}

export function MoveWalkSheet({ track, walk, dogs, ...sheet }: MoveWalkSheetProps): ReactElement {
  const { showToast } = useToast();
  const { mutate: moveWalk } = useLocalMutation((database, dog: Dog) => {
    const changes = { dogId: dog.id, lineLengthM: dog.lineLengthM ?? walk.lineLengthM };
    updateWalk(database, walk.id, rescoreWalk(track, walk, changes));
  });
  return (
    <ActionSheet
      {...sheet}
      title="Which dog walked it?"
      actions={dogs.map((dog) => ({
        title: dog.name,
        subtitle: dog.breed ?? undefined,
        leading: <DogAvatar name={dog.name} photoUrl={dog.photoUrl} dogId={dog.id} size={40} />,
        onPress: () => moveWalk(dog, { onSuccess: () => showToast(`Moved to ${dog.name}`) }),
      }))}
    />
  );
}
