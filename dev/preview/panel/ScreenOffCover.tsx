import type { ReactElement } from "react";
import { useStore } from "zustand";

import type { DeviceProps } from "./controls";

export function ScreenOffCover({ device }: DeviceProps): ReactElement | null {
  const isForeground = useStore(device.store, (state) => state.isForeground);
  if (isForeground) return null;
  return (
    <button className="screen-off" onClick={() => device.configure({ isForeground: true })}>
      The screen is off. Click to wake it.
    </button>
  );
}
