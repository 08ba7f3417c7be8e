import type { ReactElement } from "react";
import { Notice } from "@/components/Notice";

interface StartNoteProps {
  text: string | null;
}

export function StartNote({ text }: StartNoteProps): ReactElement | null {
  return text ? <Notice icon="map-pin" title="At the start" message={text} /> : null;
}
