import type { ReactElement } from "react";

import { MAX_CORRIDOR_M, MIN_CORRIDOR_M } from "@/lib/domain/limits";
import { DistanceStepper } from "./DistanceStepper";

interface CorridorStepperProps {
  label: string;
  valueM: number;
  onChange: (valueM: number) => void;
}

export function CorridorStepper(props: CorridorStepperProps): ReactElement {
  return (
    <DistanceStepper
      {...props}
      minM={MIN_CORRIDOR_M}
      maxM={MAX_CORRIDOR_M}
      step={5}
      describe={(distance) => `${distance} each side`}
    />
  );
}
