import type { ReactElement } from "react";

import { Button } from "@/components/Button";
import { Sheet } from "@/components/Sheet";
import { TextField } from "@/components/TextField";
import { useRecorder } from "@/hooks/recording/useRecorder";
import { MAX_NOTES_LENGTH } from "@/lib/domain/limits";
import type { Marker } from "@/lib/domain/records";
import { formatMarkerTitle } from "@/lib/format/labels";
import { cleanText } from "@/lib/forms/fields";

interface MarkerNoteSheetProps {
  marker: Marker;
  onClose: () => void;
}

/** Each keystroke is stored, so closing the sheet in any way keeps the note. */
export function MarkerNoteSheet({ marker, onClose }: MarkerNoteSheetProps): ReactElement {
  const recorder = useRecorder();

  function changeNote(text: string): void {
    recorder.session?.setMarkerNote(marker, cleanText(text) || null);
  }

  return (
    <Sheet isOpen title={formatMarkerTitle(marker)} onClose={onClose}>
      <TextField
        label="Note"
        placeholder="Under the big spruce"
        defaultValue={marker.note ?? ""}
        maxLength={MAX_NOTES_LENGTH}
        multiline
        onChangeText={changeNote}
      />
      <Button label="Done" onPress={onClose} />
    </Sheet>
  );
}
