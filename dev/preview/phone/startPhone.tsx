import { registerRootComponent } from "expo";
import { TextInput } from "react-native";

import { App } from "@/App";
import { activateAccount } from "@/lib/account/localAccount";
import { getRecorder } from "@/lib/recording/recorder";

import { loadDemoSeason } from "../../demo/loadDemoSeason";
import { createSimulatedDevice, type SimulatedDevice } from "../../device/simulatedDevice";
import { storeRecords } from "../../fixtures/storeRecords";
import { PREVIEW_API_URL } from "../apiUrl";
import { BrowserDatePicker, CAMERA_PICTURE, renderViewToPng } from "./browserViews";
import { setTextScale, setUpDisplay } from "./display";
import { PHONE_READY_MESSAGE, SETUP_TIMESTAMPS } from "./phoneHandle";
import { loadSavedPhone, PhoneStorage } from "./phoneStorage";

/** The bottom sheet's text input calls this function, which react-native-web lacks. */
function defineCurrentlyFocusedInput(): void {
  Object.assign(TextInput.State, { currentlyFocusedInput: () => document.activeElement });
}

/** Stops the clock while fixes drive it, so that a slow machine makes no gaps in a recording. */
function runClockUnlessLocating(device: SimulatedDevice): void {
  const updateClock = (): void => {
    const { positionWatcherCount, isBackgroundUpdating } = device.getState();
    device.setClockRunning(positionWatcherCount === 0 && !isBackgroundUpdating);
  };
  updateClock();
  device.store.subscribe(updateClock);
}

/** Runs the app on a simulated phone that fills this window. */
export async function startPhone(): Promise<void> {
  console.timeStamp(SETUP_TIMESTAMPS.start);
  const flow = window.spoorlineFlow;
  const savedPhone = await loadSavedPhone();
  const storage = new PhoneStorage(() => device);
  const device: SimulatedDevice = await createSimulatedDevice({
    now: Date.now() + (savedPhone?.clockOffsetMs ?? 0),
    state: savedPhone?.state ?? flow?.state ?? {},
    ...(savedPhone && { disk: savedPhone.disk }),
    apiUrl: flow?.apiUrl ?? PREVIEW_API_URL,
    fetch: (input, init) => fetch(input, init),
    openWebSocket: (url) => new WebSocket(url),
    runLocationTask: (services, fixes) => getRecorder(services).handleFixes(fixes),
    // A flow saves just before it restarts the app.
    onDiskWrite: flow ? () => {} : storage.scheduleSave,
    views: {
      TileMap: null,
      DatePicker: BrowserDatePicker,
      captureView: async (view, size) => {
        const file = device.services.files.createFile("capture.png");
        file.write(await renderViewToPng(view, size));
        file.close();
        return file.uri;
      },
    },
    cameraPicture: CAMERA_PICTURE,
  });

  if (flow) {
    runClockUnlessLocating(device);
    if (!savedPhone && flow.account) await activateAccount(device.services, flow.account);
    if (!savedPhone && flow.records) await storeRecords(device.services, flow.records);
  } else {
    device.setClockRunning(true);
    device.store.subscribe(storage.scheduleSave);
  }

  setUpDisplay();
  defineCurrentlyFocusedInput();
  console.timeStamp(SETUP_TIMESTAMPS.end);
  registerRootComponent(() => <App services={device.services} />);

  window.spoorlinePhone = {
    device,
    save: storage.save,
    erase: storage.erase,
    storeRecords: (records) => storeRecords(device.services, records),
    loadDemoSeason: (options) => loadDemoSeason(device.services, options),
    setTextScale,
  };
  window.parent.postMessage(PHONE_READY_MESSAGE, window.origin);
}
