import { useRecorderState } from "./useRecorder";

/** The track of the walk that is being recorded, or null. */
export function useActiveTrackId(): string | null {
  return useRecorderState(({ live }) =>
    live?.recording.settings.kind === "walk" ? live.recording.settings.trackId : null,
  );
}
