import type { ReactElement } from "react";

import { FormTextField } from "@/components/FormTextField";

import type { TrackFieldsProps } from "./TrackFields";

interface TrackNoteFieldsProps extends TrackFieldsProps {
  /** Leaves out the notes, which can give a hidden trail away. */
  isHidden?: boolean;
}

export function TrackNoteFields({ control, isHidden = false }: TrackNoteFieldsProps): ReactElement {
  return (
    <>
      <FormTextField
        control={control}
        name="startNote"
        label="Start note"
        placeholder="Orange tape, fled north-east"
        hint="The handler sees this even when the trail is hidden."
        multiline
      />
      {!isHidden && (
        <FormTextField
          control={control}
          name="notes"
          label="Notes"
          placeholder="Ground, cover, game crossings"
          multiline
        />
      )}
    </>
  );
}
