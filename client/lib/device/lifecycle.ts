import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { AppState, Linking } from "react-native";

import type { LifecycleService, LinkService } from "@/lib/services";

const KEEP_AWAKE_TAG = "recording";

/** iOS is "inactive" under a permission prompt or Control Centre, where location still runs. */
function isForeground(): boolean {
  return AppState.currentState !== "background";
}

let isKeepingAwake = false;

export const lifecycle: LifecycleService = {
  isForeground,

  onForegroundChange(listener) {
    let wasForeground = isForeground();
    const subscription = AppState.addEventListener("change", () => {
      if (isForeground() === wasForeground) return;
      wasForeground = isForeground();
      listener(wasForeground);
    });
    return () => subscription.remove();
  },

  async setKeepAwake(isEnabled) {
    // On Android both calls need an activity, which a start for the location task does not have.
    if (isEnabled === isKeepingAwake) return;
    isKeepingAwake = isEnabled;
    await (isEnabled ? activateKeepAwakeAsync : deactivateKeepAwake)(KEEP_AWAKE_TAG);
  },

  openSettings: () => Linking.openSettings(),
};

export const links: LinkService = {
  getInitialUrl: () => Linking.getInitialURL(),
  onUrl(listener) {
    const subscription = Linking.addEventListener("url", ({ url }) => listener(url));
    return () => subscription.remove();
  },
};
