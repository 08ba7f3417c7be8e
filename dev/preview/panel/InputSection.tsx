import { useState, type ReactElement } from "react";

import { FileButton, Section, type DeviceProps } from "./controls";

export function InputSection({ device }: DeviceProps): ReactElement {
  const [link, setLink] = useState("");
  const [status, setStatus] = useState("The app's pickers return what you choose here.");

  async function addFile(file: File): Promise<string> {
    return device.addFile(file.name, new Uint8Array(await file.arrayBuffer()));
  }

  async function chooseFile(file: File): Promise<void> {
    await addFile(file);
    setStatus(`The file picker will return ${file.name}.`);
  }

  async function choosePhoto(file: File): Promise<void> {
    device.setPhoto(new Uint8Array(await file.arrayBuffer()));
    setStatus(`The photo picker will return ${file.name}.`);
  }

  function scanLink(): void {
    setStatus(device.scanQrCode(link) ? "Scanned." : "Open the scanner in the app first.");
  }

  return (
    <Section label="Into the phone">
      <div className="actions">
        <FileButton label="Choose a file" onPick={chooseFile} />
        <FileButton label="Choose a photo" accept="image/jpeg" onPick={choosePhoto} />
        <FileButton
          label="Open a file in the app"
          onPick={async (file) => device.openLink(await addFile(file))}
        />
      </div>
      <input
        type="text"
        aria-label="Link"
        placeholder="spoorline://track/ABCD2345"
        value={link}
        onChange={({ target }) => setLink(target.value)}
      />
      <div className="actions">
        <button onClick={() => device.openLink(link)}>Open as a link</button>
        <button onClick={scanLink}>Scan as a QR code</button>
      </div>
      <p role="status">{status}</p>
    </Section>
  );
}
