import { toBlob } from "html-to-image";
import type { CSSProperties, ReactElement } from "react";
import { useColorScheme, type View } from "react-native";

import { MS_PER_MINUTE } from "@/lib/domain/time";
import type { DatePickerProps } from "@/lib/services/views";

const INPUT_VALUE_LENGTHS = { date: "YYYY-MM-DD".length, datetime: "YYYY-MM-DDTHH:MM".length };

function toInputValue(t: number, mode: DatePickerProps["mode"]): string {
  const localTime = new Date(t - new Date(t).getTimezoneOffset() * MS_PER_MINUTE);
  return localTime.toISOString().slice(0, INPUT_VALUE_LENGTHS[mode]);
}

export function BrowserDatePicker(props: DatePickerProps): ReactElement {
  const { mode, label, value, maximum, onChange } = props;
  const colorScheme = useColorScheme() === "dark" ? "dark" : "light";
  return (
    <input
      type={mode === "date" ? "date" : "datetime-local"}
      aria-label={label}
      value={toInputValue(value, mode)}
      max={toInputValue(maximum, mode)}
      style={{ ...inputStyle, colorScheme }}
      onChange={({ target }) => {
        const t = new Date(mode === "date" ? `${target.value}T12:00` : target.value).getTime();
        if (!Number.isNaN(t)) onChange(Math.min(t, maximum));
      }}
    />
  );
}

export async function renderViewToPng(
  view: View,
  size: { width: number; height: number },
): Promise<Uint8Array> {
  // In a browser, a view's ref is its element.
  const blob = await toBlob(view as unknown as HTMLElement, {
    canvasWidth: size.width,
    canvasHeight: size.height,
    pixelRatio: 1,
  });
  if (!blob) throw new Error(`The view did not render at ${size.width} x ${size.height} px`);
  return new Uint8Array(await blob.arrayBuffer());
}

export const CAMERA_PICTURE = (
  <div
    style={{ position: "absolute", inset: 0, background: "radial-gradient(#3c4a41, #11170f)" }}
  />
);

const inputStyle: CSSProperties = {
  alignSelf: "flex-start",
  height: 44,
  padding: "0 12px",
  border: 0,
  borderRadius: 8,
  background: "rgba(127, 127, 127, 0.16)",
  font: "16px system-ui",
};
