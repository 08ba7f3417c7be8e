import { useState } from "react";
import { useUser } from "@/contexts/SessionContext";
import type { EpochMs } from "@/lib/domain/geometry";
import { UserFacingError } from "@/lib/errors";
import type { WalkSettings } from "@/lib/recording/types";
import {
  getWalkSetupErrors,
  resolveChoices,
  toWalkSettings,
  type WalkChoices,
  type WalkSetupRecords,
} from "@/lib/recording/walkSetup";

interface WalkChoicesForm {
  choices: WalkChoices;
  /** Empty until `submitChoices` has been called. */
  errors: ReturnType<typeof getWalkSetupErrors>;
  updateChoices: (fields: Partial<WalkChoices>) => void;
  /** Throws the first error as a `UserFacingError`, if there is one. */
  submitChoices: () => WalkSettings;
}

/** The choices for a walk that starts at `now`. */
export function useWalkChoices(
  records: WalkSetupRecords,
  now: EpochMs,
  initialChanges: Partial<WalkChoices> = {},
): WalkChoicesForm {
  const context = { ...records, user: useUser(), now };
  const [changes, setChanges] = useState(initialChanges);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const choices = resolveChoices(context, changes);
  const errors = getWalkSetupErrors(choices, records.track);

  function submitChoices(): WalkSettings {
    setIsSubmitted(true);
    const firstError = Object.values(errors).at(0);
    if (firstError) throw new UserFacingError(firstError);
    return toWalkSettings(choices, context);
  }

  return {
    choices,
    errors: isSubmitted ? errors : {},
    updateChoices: (fields) => setChanges({ ...changes, ...fields }),
    submitChoices,
  };
}
