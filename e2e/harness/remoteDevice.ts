import type { Page } from "@playwright/test";

import type { SimulatedDevice } from "../../dev/device/simulatedDevice";

type ControlName = Exclude<keyof SimulatedDevice, "services" | "store" | "restart">;

/** The simulated device's controls, called across the browser boundary. */
export type RemoteDevice = {
  [Name in ControlName]: (
    ...args: Parameters<SimulatedDevice[Name]>
  ) => Promise<Awaited<ReturnType<SimulatedDevice[Name]>>>;
};

export function createRemoteDevice(page: Page): RemoteDevice {
  return new Proxy({} as RemoteDevice, {
    get:
      (_, name: ControlName) =>
      (...args: unknown[]) =>
        page.evaluate(
          (call) => {
            const { device } = window.spoorlinePhone!;
            return Reflect.apply(device[call.name], device, call.args);
          },
          { name, args },
        ),
  });
}
