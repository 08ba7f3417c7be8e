import type { ReactElement } from "react";

import { useUnits } from "@/hooks/useUnits";
import { clamp } from "@/lib/numbers";
import { formatShortDistance, fromShortDistance, toShortDistance } from "@/lib/format/units";

import { Stepper } from "./Stepper";

interface DistanceStepperProps {
  label: string;
  valueM: number;
  minM: number;
  maxM: number;
  /** In metres or yards, whichever the user has chosen. */
  step: number;
  /** Words around the formatted distance. */
  describe?: (distance: string) => string;
  onChange: (valueM: number) => void;
}

export function DistanceStepper({
  label,
  valueM,
  minM,
  maxM,
  step,
  describe = (distance) => distance,
  onChange,
}: DistanceStepperProps): ReactElement {
  const units = useUnits();
  const toWholeUnits = (distanceM: number): number => Math.round(toShortDistance(distanceM, units));
  // Whole yards can fall just outside the limits, which are in metres.
  const toMetres = (value: number): number => clamp(fromShortDistance(value, units), minM, maxM);
  return (
    <Stepper
      label={label}
      value={toWholeUnits(valueM)}
      min={toWholeUnits(minM)}
      max={toWholeUnits(maxM)}
      step={step}
      formatValue={(value) => describe(formatShortDistance(toMetres(value), units))}
      onChange={(value) => onChange(toMetres(value))}
    />
  );
}
