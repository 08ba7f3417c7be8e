import type { ReactElement } from "react";
import type { Control } from "react-hook-form";

import { FormTextField } from "@/components/FormTextField";

interface DisplayNameFieldProps {
  control: Control<{ displayName: string }>;
  onSubmit: () => void;
}

export function DisplayNameField({ control, onSubmit }: DisplayNameFieldProps): ReactElement {
  return (
    <FormTextField
      control={control}
      name="displayName"
      label="Display name"
      hint="Your friends see this name."
      autoCapitalize="words"
      autoComplete="name"
      returnKeyType="done"
      onSubmitEditing={onSubmit}
    />
  );
}
