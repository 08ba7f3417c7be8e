import type { ReactElement } from "react";
import { useStore } from "zustand";

import { Choice, Section, SettingSwitch, type DeviceProps } from "./controls";

const PERMISSIONS = [
  ["foregroundAccess", "Location"],
  ["backgroundAccess", "Location always"],
  ["cameraAccess", "Camera"],
  ["notificationAccess", "Notifications"],
] as const;

export function PermissionSection({ device }: DeviceProps): ReactElement {
  const state = useStore(device.store);
  return (
    <Section label="Permissions">
      {PERMISSIONS.map(([setting, label]) => (
        <Choice
          key={setting}
          label={label}
          value={state[setting]}
          options={{ undetermined: "Ask", granted: "Allow", denied: "Deny" }}
          onChange={(status) => device.configure({ [setting]: status })}
        />
      ))}
      <SettingSwitch device={device} label="Precise location" setting="isPrecise" />
      <SettingSwitch device={device} label="Location turned on" setting="isLocationEnabled" />
    </Section>
  );
}
