import { fromByteArray } from "base64-js";
import type { ReactElement } from "react";
import { type Control, useController } from "react-hook-form";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/Button";
import { SPACING } from "@/constants/theme";
import { useServices } from "@/contexts/ServicesContext";
import { useDogPhoto } from "@/hooks/data/useDogPhoto";
import type { Dog } from "@/lib/domain/records";
import type { DogFormInput, DogFormValues } from "@/lib/forms/dogForm";
import { toJpegDataUri } from "@/lib/storage/photos";

import { DogPortrait } from "@/components/DogPortrait";

interface DogPhotoFieldProps {
  control: Control<DogFormInput, unknown, DogFormValues>;
  /** Null for a new dog. */
  dog: Dog | null;
}

export function DogPhotoField({ control, dog }: DogPhotoFieldProps): ReactElement {
  const { photos } = useServices();
  const { value: photo, onChange } = useController({ control, name: "photo" }).field;
  const savedUri = useDogPhoto({ dogId: dog?.id, photoUrl: dog?.photoUrl ?? null });
  const photoUri = photo === undefined ? savedUri : photo && toJpegDataUri(photo);

  async function pickPhoto(): Promise<void> {
    const jpeg = await photos.pickPhoto();
    if (jpeg) onChange(fromByteArray(jpeg));
  }

  return (
    <View style={styles.field}>
      <DogPortrait photoUri={photoUri} size={96} />
      <View style={styles.actions}>
        <Button
          label={photoUri ? "Change photo" : "Add photo"}
          icon="image"
          variant="secondary"
          size="small"
          onPress={pickPhoto}
        />
        {photoUri && (
          <Button
            label="Remove photo"
            variant="ghost"
            size="small"
            onPress={() => onChange(null)}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { flexDirection: "row", alignItems: "center", gap: SPACING.xl },
  actions: { flexShrink: 1, gap: SPACING.xs },
});
