import { zodResolver } from "@hookform/resolvers/zod";
import { useEffect, useMemo, useState } from "react";
import { useForm, type UseFormReturn } from "react-hook-form";

import { useUnits } from "@/hooks/useUnits";
import { useUnsavedChangesGuard } from "@/hooks/useUnsavedChangesGuard";
import {
  createTrackFormSchema,
  toTrackFormInput,
  type TrackFormInput,
  type TrackFormValues,
} from "@/lib/forms/trackForm";
import type { RecordingSession } from "@/lib/recording/session";
import type { LaySettings } from "@/lib/recording/types";

/** Valid input is stored with the recording as it is typed, so it survives leaving or a kill. */
export function useLaySummaryForm(
  session: RecordingSession,
  settings: LaySettings,
): UseFormReturn<TrackFormInput, unknown, TrackFormValues> {
  const units = useUnits();
  const schema = useMemo(() => createTrackFormSchema(units), [units]);
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: toTrackFormInput(settings, units),
  });
  const [hasUnstoredInput, setHasUnstoredInput] = useState(false);
  useUnsavedChangesGuard(hasUnstoredInput);

  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback({ values }) {
          const result = schema.safeParse(values);
          if (result.success) session.updateLaySettings(result.data);
          setHasUnstoredInput(!result.success);
        },
      }),
    [form, schema, session],
  );

  return form;
}
