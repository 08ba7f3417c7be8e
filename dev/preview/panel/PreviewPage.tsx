import { useEffect, useRef, useState, type ReactElement } from "react";

import { PHONE_READY_MESSAGE, type PhoneHandle } from "../phone/phoneHandle";
import { AccountSection } from "./AccountSection";
import { DEFAULT_DISPLAY, DisplaySection, PHONE_SIZES } from "./DisplaySection";
import { InputSection } from "./InputSection";
import { OutputSection } from "./OutputSection";
import { PermissionSection } from "./PermissionSection";
import { PhoneSection } from "./PhoneSection";
import { RouteSection } from "./RouteSection";
import { ScreenOffCover } from "./ScreenOffCover";

export function PreviewPage(): ReactElement {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const [phone, setPhone] = useState<PhoneHandle>();
  const [display, setDisplay] = useState(DEFAULT_DISPLAY);

  useEffect(() => {
    const handleMessage = ({ data }: MessageEvent): void => {
      if (data === PHONE_READY_MESSAGE) setPhone(frameRef.current?.contentWindow?.spoorlinePhone);
    };
    window.addEventListener("message", handleMessage);
    return () => window.removeEventListener("message", handleMessage);
  }, []);

  useEffect(() => {
    phone?.setTextScale(Number(display.textPct) / 100);
  }, [phone, display.textPct]);

  const reloadPhone = (): void => frameRef.current?.contentWindow?.location.replace("/");

  return (
    <>
      <div className="phone-frame">
        <iframe
          ref={frameRef}
          title="Phone"
          src="/?phone"
          style={{ ...PHONE_SIZES[display.size], colorScheme: display.colorScheme }}
        />
        {phone && <ScreenOffCover device={phone.device} />}
      </div>
      <main className="panel">
        <h1>Spoorline preview</h1>
        {phone && (
          <div className="sections">
            <AccountSection phone={phone} />
            <RouteSection device={phone.device} />
            <PhoneSection phone={phone} onReload={reloadPhone} />
            <DisplaySection display={display} onChange={setDisplay} />
            <PermissionSection device={phone.device} />
            <InputSection device={phone.device} />
            <OutputSection device={phone.device} />
          </div>
        )}
      </main>
    </>
  );
}
