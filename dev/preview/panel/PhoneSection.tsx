import { useEffect, useState, type ReactElement } from "react";
import { useStore } from "zustand";

import { MS_PER_HOUR, MS_PER_SECOND } from "@/lib/domain/time";

import type { PhoneHandle } from "../phone/phoneHandle";
import { Choice, Row, Section, SettingSwitch } from "./controls";

interface PhoneSectionProps {
  phone: PhoneHandle;
  onReload: () => void;
}

const CLOCK_STEPS_H = [1, 20];

export function PhoneSection({ phone, onReload }: PhoneSectionProps): ReactElement {
  const { device } = phone;
  const { gpsQuality, headingDeg } = useStore(device.store);
  const [time, setTime] = useState(() => device.getTime());

  useEffect(() => {
    const interval = setInterval(() => setTime(device.getTime()), MS_PER_SECOND);
    return () => clearInterval(interval);
  }, [device]);

  return (
    <Section label="Phone">
      <SettingSwitch device={device} label="Screen on" setting="isForeground" />
      <SettingSwitch device={device} label="Offline" setting="isOffline" />
      <SettingSwitch device={device} label="Storage full" setting="isDiskFull" />
      <Choice
        label="GPS"
        value={gpsQuality}
        options={{ good: "Good", poor: "Poor", none: "No signal" }}
        onChange={(quality) => device.configure({ gpsQuality: quality })}
      />
      <label className="row">
        <span>Compass {headingDeg}°</span>
        <input
          type="range"
          max={359}
          value={headingDeg}
          onChange={({ target }) => device.configure({ headingDeg: target.valueAsNumber })}
        />
      </label>
      <Row label={new Date(time).toLocaleString([], { dateStyle: "short", timeStyle: "short" })}>
        {CLOCK_STEPS_H.map((stepH) => (
          <button key={stepH} onClick={() => device.advanceClock(stepH * MS_PER_HOUR)}>
            +{stepH} h
          </button>
        ))}
      </Row>
      <div className="actions">
        <button onClick={() => phone.save().then(onReload)}>Kill and restart the app</button>
        <button onClick={() => phone.erase().then(onReload)}>Erase the phone</button>
      </div>
    </Section>
  );
}
