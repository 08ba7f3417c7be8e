import { type ReactElement, useState } from "react";

import { RecordLoader } from "@/components/RecordLoader";
import { NotesSheet } from "@/components/result/NotesSheet";
import { ResultView } from "@/components/result/ResultView";
import { WalkMenu } from "@/components/result/WalkMenu";
import { useWalkEditing } from "@/hooks/result/useWalkEditing";
import { useWalkRecords, type WalkRecords } from "@/hooks/result/useWalkRecords";
import type { ScreenProps } from "@/navigation/types";

function EditableResult({ track, walk, dogName }: WalkRecords): ReactElement {
  const [openSheet, setOpenSheet] = useState<"menu" | "notes" | null>(null);
  const editing = useWalkEditing(track, walk, () => setOpenSheet("notes"));
  const closeSheet = (): void => setOpenSheet(null);
  return (
    <>
      <ResultView
        track={track}
        walk={walk}
        dogName={dogName}
        editing={editing}
        onOpenMenu={() => setOpenSheet("menu")}
      />
      <NotesSheet walk={walk} isOpen={openSheet === "notes"} onClose={closeSheet} />
      <WalkMenu track={track} walk={walk} isOpen={openSheet === "menu"} onClose={closeSheet} />
    </>
  );
}

export function WalkResultScreen({ route }: ScreenProps<"WalkResult">): ReactElement {
  return (
    <RecordLoader query={useWalkRecords(route.params.walkId)} noun="Walk">
      {(records) => <EditableResult key={records.walk.id} {...records} />}
    </RecordLoader>
  );
}
