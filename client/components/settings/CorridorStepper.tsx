import type { ReactElement } from "react";

import { Stepper } from "@/components/Stepper";
import { useUnits } from "@/hooks/useUnits";
import { MAX_CORRIDOR_M, MIN_CORRIDOR_M } from "@/lib/domain/limits";
import { formatShortDistance, fromShortDistance, toShortDistance } from "@/lib/format/units";

interface CorridorStepperProps {
  label: string;
  valueM: number;
  onChange: (valueM: number) => void;
}

/** In metres or yards, whichever the user has chosen. */
const STEP = 5;

export function CorridorStepper({ label, valueM, onChange }: CorridorStepperProps): ReactElement {
  const units = useUnits();
  const toWholeUnits = (distanceM: number): number => Math.round(toShortDistance(distanceM, units));
  // Whole yards can fall just outside the limits, which are in metres.
  const toMetres = (value: number): number =>
    Math.min(MAX_CORRIDOR_M, Math.max(MIN_CORRIDOR_M, fromShortDistance(value, units)));
  return (
    <Stepper
      label={label}
      value={toWholeUnits(valueM)}
      min={toWholeUnits(MIN_CORRIDOR_M)}
      max={toWholeUnits(MAX_CORRIDOR_M)}
      step={STEP}
      formatValue={(value) => `${formatShortDistance(toMetres(value), units)} each side`}
      onChange={(value) => onChange(toMetres(value))}
    />
  );
}
