import { zodResolver } from "@hookform/resolvers/zod";
import { type ReactElement, useState } from "react";
import { useForm } from "react-hook-form";

import { Notice } from "@/components/Notice";
import { IdleGate } from "@/components/recording/IdleGate";
import { SetupScreen } from "@/components/recording/SetupScreen";
import { TemplateField } from "@/components/recording/TemplateField";
import { TrackFields } from "@/components/tracks/TrackFields";
import { useServices } from "@/contexts/ServicesContext";
import { useRecorder } from "@/hooks/recording/useRecorder";
import { useUnits } from "@/hooks/useUnits";
import { useUnsavedChangesGuard } from "@/hooks/useUnsavedChangesGuard";
import {
  createTrackFormSchema,
  toTrackFormInput,
  type TrackFormValues,
} from "@/lib/forms/trackForm";
import { getDefaultLayValues } from "@/lib/recording/laySetup";
import type { Template } from "@/lib/templates/templates";

const TITLE = "Lay a trail";

function LaySetupForm(): ReactElement {
  const { clock, notifications } = useServices();
  const recorder = useRecorder();
  const units = useUnits();
  const [defaults] = useState(() => getDefaultLayValues(clock.now()));
  const [template, setTemplate] = useState<Template | null>(null);
  const { control, handleSubmit, setValue, formState } = useForm({
    resolver: zodResolver(createTrackFormSchema(units)),
    defaultValues: toTrackFormInput(defaults, units),
  });
  const allowLeave = useUnsavedChangesGuard(Boolean(formState.dirtyFields.name));

  function chooseTemplate(chosen: Template | null): void {
    setTemplate(chosen);
    if (!chosen) return;
    const preset = toTrackFormInput({ ...defaults, ...chosen }, units);
    setValue("bloodMl", preset.bloodMl, { shouldValidate: true });
    setValue("targetAgeH", preset.targetAgeH, { shouldValidate: true });
  }

  async function startLaying(
    values: TrackFormValues,
    requireAccess: () => Promise<void>,
  ): Promise<void> {
    await requireAccess();
    if (values.targetAgeH !== null) await notifications.requestAccess();
    allowLeave();
    await recorder.start({
      ...values,
      kind: "lay",
      templateId: template?.id ?? null,
      targets: template?.targets ?? null,
      hidden: false,
    });
  }

  return (
    <SetupScreen
      kind="lay"
      title={TITLE}
      startLabel="Start laying"
      onStart={(requireAccess) => handleSubmit((values) => startLaying(values, requireAccess))()}
    >
      <Notice
        icon="sun"
        message="The screen stays on while you lay. Recording pauses if you leave the app."
      />
      <TrackFields control={control} />
      <TemplateField
        template={template}
        onChoose={chooseTemplate}
        onTargetsChange={(targets) => setTemplate(template && { ...template, targets })}
      />
    </SetupScreen>
  );
}

export function LaySetupScreen(): ReactElement {
  return (
    <IdleGate title={TITLE}>
      <LaySetupForm />
    </IdleGate>
  );
}
