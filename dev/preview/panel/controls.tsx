import type { ReactElement, ReactNode } from "react";
import { useStore } from "zustand";

import type { DeviceSettings } from "../../device/deviceState";
import type { SimulatedDevice } from "../../device/simulatedDevice";

export interface DeviceProps {
  device: SimulatedDevice;
}

interface LabelledProps {
  label: string;
  children: ReactNode;
}

interface ChoiceProps<Value extends string> {
  label: string;
  value: Value;
  options: Record<Value, string>;
  onChange: (value: Value) => void;
}

interface SettingSwitchProps extends DeviceProps {
  label: string;
  setting: keyof DeviceSettings & `is${string}`;
}

interface FileButtonProps {
  label: string;
  accept?: string;
  onPick: (file: File) => Promise<void>;
}

export function Section({ label, children }: LabelledProps): ReactElement {
  return (
    <section aria-label={label}>
      <h2>{label}</h2>
      {children}
    </section>
  );
}

export function Row({ label, children }: LabelledProps): ReactElement {
  return (
    <div className="row" role="group" aria-label={label}>
      <span>{label}</span>
      {children}
    </div>
  );
}

export function Choice<Value extends string>(props: ChoiceProps<Value>): ReactElement {
  const { label, value, options, onChange } = props;
  return (
    <Row label={label}>
      <div className="choice">
        {(Object.keys(options) as Value[]).map((option) => (
          <button key={option} aria-pressed={option === value} onClick={() => onChange(option)}>
            {options[option]}
          </button>
        ))}
      </div>
    </Row>
  );
}

export function SettingSwitch({ device, label, setting }: SettingSwitchProps): ReactElement {
  const isOn = useStore(device.store, (state) => state[setting]);
  return (
    <label className="row">
      <span>{label}</span>
      <input
        type="checkbox"
        checked={isOn}
        onChange={() => device.configure({ [setting]: !isOn })}
      />
    </label>
  );
}

export function FileButton({ label, accept, onPick }: FileButtonProps): ReactElement {
  return (
    <label className="button">
      {label}
      <input
        type="file"
        accept={accept}
        onChange={({ target }) => {
          const file = target.files?.[0];
          target.value = "";
          if (file) void onPick(file);
        }}
      />
    </label>
  );
}
