import type { ReactElement } from "react";
import { useStore } from "zustand";

import { Row, Section, type DeviceProps } from "./controls";

const LISTED_ITEM_COUNT = 3;

function downloadFile(name: string, bytes: Uint8Array): void {
  const href = URL.createObjectURL(new Blob([bytes.slice()]));
  Object.assign(document.createElement("a"), { href, download: name }).click();
  URL.revokeObjectURL(href);
}

export function OutputSection({ device }: DeviceProps): ReactElement {
  const state = useStore(device.store);
  const isLocating = state.isBackgroundUpdating || state.positionWatcherCount > 0;
  const locationMode = state.isBackgroundUpdating ? "On, also in the background" : "On";
  return (
    <Section label="Out of the phone">
      <Row label="Location">{isLocating ? locationMode : "Off"}</Row>
      <Row label="Screen kept awake">{state.isKeepingAwake ? "Yes" : "No"}</Row>
      <Row label="Last spoken">{state.spokenTexts.at(-1) ?? "Nothing"}</Row>
      <Row label="Vibrations">{state.vibrationCount}</Row>
      <Row label="Scheduled notifications">{state.scheduledNotifications.length}</Row>
      {state.copiedText && <Row label="Clipboard">{state.copiedText}</Row>}
      {state.sharedTexts.length > 0 && <p>{state.sharedTexts.at(-1)}</p>}
      {state.shownNotifications.slice(-LISTED_ITEM_COUNT).map(({ id, title }, index) => (
        <Row key={index} label={title}>
          <button onClick={() => device.openNotification(id)}>Tap</button>
        </Row>
      ))}
      {state.sharedFiles.slice(-LISTED_ITEM_COUNT).map(({ name, uri }, index) => (
        <Row key={index} label={name}>
          <button onClick={() => downloadFile(name, device.readFile(uri))}>Download</button>
        </Row>
      ))}
    </Section>
  );
}
