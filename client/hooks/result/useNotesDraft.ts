import { useEffect, useState } from "react";

import { useLocalMutation } from "@/hooks/data/useLocalMutation";
import { useUnsavedChangesGuard } from "@/hooks/useUnsavedChangesGuard";
import { MAX_NOTES_LENGTH } from "@/lib/domain/limits";
import type { Walk } from "@/lib/domain/records";
import { createOptionalText } from "@/lib/forms/fields";
import { updateWalk } from "@/lib/storage/walks";

interface NotesDraft {
  text: string;
  error: string | undefined;
  setText: (text: string) => void;
  saveDraft: () => void;
}

const AUTOSAVE_DELAY_MS = 1000;
const notesSchema = createOptionalText(MAX_NOTES_LENGTH);

/** Saves the notes after each pause in typing. Text that cannot be saved stays, and guards Back. */
export function useNotesDraft(walk: Pick<Walk, "id" | "notes">, isEditing: boolean): NotesDraft {
  const [draft, setDraft] = useState<string | null>(null);
  const { mutate: saveNotes } = useLocalMutation((database, notes: string | null) =>
    updateWalk(database, walk.id, { notes }),
  );
  const text = draft ?? walk.notes ?? "";
  const { data: notes, error } = notesSchema.safeParse(text);
  const isDirty = draft !== null && notes !== walk.notes;
  // A saved draft is dropped, so that it cannot overwrite a later edit from another phone.
  if (draft !== null && !isDirty && !isEditing) setDraft(null);
  useUnsavedChangesGuard(isDirty);

  useEffect(() => {
    if (!isDirty || notes === undefined) return;
    const timer = setTimeout(() => saveNotes(notes), AUTOSAVE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isDirty, notes, saveNotes]);

  return {
    text,
    error: error?.issues[0].message,
    setText: setDraft,
    saveDraft: () => {
      if (isDirty && notes !== undefined) saveNotes(notes);
    },
  };
}
