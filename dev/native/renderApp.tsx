import { act, fireEvent, render, screen } from "@testing-library/react-native";

import { App } from "@/App";
import { activateAccount } from "@/lib/account/localAccount";
import { getRecorder } from "@/lib/recording/recorder";

import { ALL_ACCESS_GRANTED, type DeviceSettings } from "../device/deviceState";
import { createSimulatedDevice, type SimulatedDevice } from "../device/simulatedDevice";
import { type RecordSet, storeRecords } from "../fixtures/storeRecords";
import { TEST_USER } from "../storage/testDatabase";
import { FakeSocket } from "../sync/fakeSocket";

const LAYOUT = { x: 0, y: 0, width: 360, height: 320 };

/** A string directly inside a view is an error on a phone, and passes unnoticed in a browser. */
function assertNoRawText(): void {
  const views = screen.UNSAFE_root.findAll(({ type }) => (type as string) === "View");
  const rawText = views
    .flatMap(({ children }) => children)
    .find((child) => typeof child === "string");
  if (rawText !== undefined) throw new Error(`The string "${rawText}" is not inside a <Text>`);
}

/** Renders the app with React Native's own components, signed in on an offline simulated phone. */
export async function renderApp(
  records: Partial<RecordSet> = {},
  settings: Partial<DeviceSettings> = {},
): Promise<SimulatedDevice> {
  const device = await createSimulatedDevice({
    state: { ...ALL_ACCESS_GRANTED, isOffline: true, ...settings },
    openWebSocket: (url) => new FakeSocket(url) as unknown as WebSocket,
    runLocationTask: (services, fixes) => getRecorder(services).handleFixes(fixes),
  });
  await activateAccount(device.services, { token: "token", user: TEST_USER });
  await storeRecords(device.services, records);
  render(<App services={device.services} />);
  await screen.findByRole("tab", { name: "Tracks" });
  await layOutViews();
  return device;
}

/** Jest has no layout pass, and maps and charts draw nothing until they have a size. */
async function layOutViews(): Promise<void> {
  const views = screen.UNSAFE_root.findAll(
    ({ type, props }) => typeof type === "string" && props.onLayout !== undefined,
  );
  await act(async () => {
    for (const view of views) {
      view.props.onLayout({ nativeEvent: { layout: LAYOUT }, persist: () => {} });
    }
  });
  assertNoRawText();
}

export async function pressControl(name: string | RegExp, role = "button"): Promise<void> {
  const [control] = await screen.findAllByRole(role, { name });
  await act(async () => fireEvent.press(control));
  await layOutViews();
}
