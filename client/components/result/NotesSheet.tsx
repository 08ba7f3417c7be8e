import type { ReactElement } from "react";

import { useNotesDraft } from "@/hooks/result/useNotesDraft";
import type { Walk } from "@/lib/domain/records";

import { Button } from "@/components/Button";
import { Sheet, type SheetProps } from "@/components/Sheet";
import { TextField } from "@/components/TextField";

interface NotesSheetProps extends Pick<SheetProps, "isOpen" | "onClose"> {
  walk: Pick<Walk, "id" | "notes">;
}

/** Stays mounted while closed, so that text that could not be saved is still here when reopened. */
export function NotesSheet({ walk, isOpen, onClose }: NotesSheetProps): ReactElement {
  const { text, error, setText, saveDraft } = useNotesDraft(walk, isOpen);

  function saveAndClose(): void {
    saveDraft();
    onClose();
  }

  return (
    <Sheet title="About this walk" isOpen={isOpen} onClose={saveAndClose}>
      <TextField
        label="Notes"
        hint="Saved as you type."
        placeholder="Ground, game on the trail, how the dog worked…"
        multiline
        autoFocus
        // The sheet renders through a portal a frame late, which would move a controlled caret.
        defaultValue={text}
        error={error}
        onChangeText={setText}
      />
      <Button label="Done" disabled={error !== undefined} onPress={saveAndClose} />
    </Sheet>
  );
}
