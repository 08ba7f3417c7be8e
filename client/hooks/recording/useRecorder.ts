import { useStore } from "zustand";

import { useServices } from "@/contexts/ServicesContext";
import { getRecorder, type Recorder } from "@/lib/recording/recorder";
import type { RecorderState } from "@/lib/recording/state";

export function useRecorder(): Recorder {
  return getRecorder(useServices());
}

export function useRecorderState<Value>(select: (state: RecorderState) => Value): Value {
  return useStore(useRecorder().store, select);
}
