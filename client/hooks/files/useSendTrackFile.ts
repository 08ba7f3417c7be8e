import { useDialog } from "@/contexts/DialogContext";
import type { Track } from "@/lib/domain/records";
import { createTrackFile } from "@/lib/files/export/textFiles";

import { useShareTextFile } from "./useShareTextFile";

/** Sends a track as GPX, blind or visible as the user chooses. A hidden track always goes blind. */
export function useSendTrackFile(): (track: Track) => Promise<void> {
  const { choose } = useDialog();
  const shareTextFile = useShareTextFile();

  function chooseMode(track: Track): Promise<"blind" | "visible" | null> {
    if (track.hidden) {
      return choose({
        title: "Send a hidden trail?",
        message:
          "Spoorline keeps it hidden on the other phone, but any other app that opens the file shows the whole route.",
        options: [{ label: "Send blind", value: "blind" }],
      });
    }
    return choose({
      title: "Send as a file",
      message:
        "This needs no signal. Sent blind, the trail opens in Spoorline with only its start showing. Other apps always show the whole route.",
      options: [
        { label: "Send blind", value: "blind" },
        { label: "Send visible", value: "visible", variant: "secondary" },
      ],
    });
  }

  return async (track) => {
    const mode = await chooseMode(track);
    if (mode === null) return;
    await shareTextFile("Send trail", () =>
      createTrackFile({ ...track, hidden: mode === "blind" }),
    );
  };
}
