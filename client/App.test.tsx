import { act, configure, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { Platform } from "react-native";

import { buildDog, buildTrack, buildWalk } from "../dev/fixtures/records";
import { createRoute } from "../dev/fixtures/routes";
import { pressControl, renderApp } from "../dev/native/renderApp";

jest.mock("react-native-keyboard-controller", () =>
  jest.requireActual("react-native-keyboard-controller/jest"),
);
jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual("react-native-safe-area-context/jest/mock").default,
);

configure({ asyncUtilTimeout: 10_000 });

const DOUBLE_TAP_EVENT = Platform.OS === "ios" ? "accessibilityTap" : "accessibilityAction";

const dog = buildDog({ name: "Rex" });
const track = buildTrack({ name: "Spruce ridge" });
const records = { dogs: [dog], tracks: [track], walks: [buildWalk(track, dog)] };

test.each(["Dogs", "Feed", "Friends", "Settings"])("the %s tab renders", async (name) => {
  await renderApp(records);
  await pressControl(name, "tab");
  expect(await screen.findByRole("heading", { name })).toBeOnTheScreen();
});

async function openTrack() {
  await pressControl(/Spruce ridge/);
  await screen.findByRole("button", { name: "Start walk" });
}

test.each(["Overview", "Charts", "Markers", "Conditions"])(
  "a result's %s section renders",
  async (name) => {
    await renderApp(records);
    await openTrack();
    await pressControl(/held/);
    await pressControl(name, "tab");
    expect(screen.getByRole("tab", { name })).toBeSelected();
  },
);

test("a trail's menu leads to its form", async () => {
  await renderApp(records);
  await openTrack();
  await pressControl("More actions");
  await pressControl(/Edit/);
  expect(await screen.findByLabelText("Trail name")).toHaveDisplayValue("Spruce ridge");
});

test("finding the start renders with a position", async () => {
  const device = await renderApp(records);
  await openTrack();
  await pressControl(/Find the start/);
  await waitFor(() => expect(device.getState().positionWatcherCount).toBe(1));
  await act(() => device.followRoute(createRoute([{ pauseS: 3 }], { from: [0, -100] })));
  expect(await screen.findByText(/^Head /)).toBeOnTheScreen();
});

test("a dog's progress renders", async () => {
  await renderApp(records);
  await pressControl("Dogs", "tab");
  await pressControl(/Rex/);
  await pressControl(/See all/);
  expect(await screen.findByRole("heading", { name: /progress/i })).toBeOnTheScreen();
});

test("a trail is laid and saved", async () => {
  const device = await renderApp();
  await pressControl("Lay a trail");
  await pressControl("Start laying");
  await screen.findByRole("button", { name: "Finish" });
  await act(() => device.followRoute(createRoute([{ to: [0, 80] }])));
  await pressControl("Wound bed");
  await pressControl("Finish");
  await pressControl("Save trail");
  expect(await screen.findByRole("button", { name: "Start walk" })).toBeOnTheScreen();
});

async function startWalk() {
  await openTrack();
  await pressControl("Start walk");
  await pressControl("Phone is with the dog", "radio");
  await pressControl("Start");
  return screen.findByRole("button", { name: "Hold to stop" });
}

test("a screen reader's double tap stops a walk", async () => {
  const device = await renderApp(records);
  const stopButton = await startWalk();
  await act(() => device.followRoute(createRoute([{ to: [0, 60] }])));
  await act(async () => fireEvent(stopButton, DOUBLE_TAP_EVENT));
  expect(await screen.findByRole("tab", { name: "Overview" })).toBeOnTheScreen();
});

test("starting a walk asks for notifications", async () => {
  const device = await renderApp(records, { notificationAccess: "undetermined" });
  await startWalk();
  expect(device.getState().notificationAccess).toBe("granted");
});
