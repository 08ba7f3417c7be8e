import type { ReactElement } from "react";

import { Choice, Section } from "./controls";

export const PHONE_SIZES = {
  small: { width: 360, height: 640 },
  medium: { width: 390, height: 844 },
  large: { width: 430, height: 932 },
};

interface Display {
  size: keyof typeof PHONE_SIZES;
  colorScheme: "light" | "dark";
  textPct: "100" | "130";
}

interface DisplaySectionProps {
  display: Display;
  onChange: (display: Display) => void;
}

export const DEFAULT_DISPLAY: Display = { size: "medium", colorScheme: "light", textPct: "100" };

export function DisplaySection({ display, onChange }: DisplaySectionProps): ReactElement {
  return (
    <Section label="Display">
      <Choice
        label="Size"
        value={display.size}
        options={{ small: "Small", medium: "Medium", large: "Large" }}
        onChange={(size) => onChange({ ...display, size })}
      />
      <Choice
        label="Appearance"
        value={display.colorScheme}
        options={{ light: "Light", dark: "Dark" }}
        onChange={(colorScheme) => onChange({ ...display, colorScheme })}
      />
      <Choice
        label="Text"
        value={display.textPct}
        options={{ "100": "100%", "130": "130%" }}
        onChange={(textPct) => onChange({ ...display, textPct })}
      />
    </Section>
  );
}
