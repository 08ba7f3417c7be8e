import { zodResolver } from "@hookform/resolvers/zod";
import { StackActions, useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { Controller, useForm } from "react-hook-form";

import { Button } from "@/components/Button";
import { BirthDateField } from "@/components/dogs/BirthDateField";
import { DeleteDogRow } from "@/components/dogs/DeleteDogRow";
import { DogPhotoField } from "@/components/dogs/DogPhotoField";
import { FormTextField } from "@/components/FormTextField";
import { LineLengthField } from "@/components/recording/LineLengthField";
import { RecordLoader } from "@/components/RecordLoader";
import { Screen } from "@/components/Screen";
import { useDog } from "@/hooks/data/records";
import { useSaveDog } from "@/hooks/dogs/useSaveDog";
import { useUnsavedChangesGuard } from "@/hooks/useUnsavedChangesGuard";
import type { Dog } from "@/lib/domain/records";
import { dogFormSchema, type DogFormValues, toDogFormInput } from "@/lib/forms/dogForm";
import type { ScreenProps } from "@/navigation/types";

function DogForm({ dog }: { dog: Dog | null }): ReactElement {
  const navigation = useNavigation();
  const saveDog = useSaveDog(dog);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(dogFormSchema),
    defaultValues: toDogFormInput(dog),
  });
  const { isDirty, dirtyFields, isSubmitSuccessful } = formState;
  const allowLeave = useUnsavedChangesGuard(isDirty);

  function submitForm(values: DogFormValues): void {
    // The screen still takes taps while it slides away, and a second one must not add a second dog.
    if (isSubmitSuccessful) return;
    saveDog(values, dirtyFields);
    allowLeave();
    navigation.goBack();
  }

  function returnToDogList(): void {
    allowLeave();
    navigation.dispatch(StackActions.popToTop());
  }

  return (
    <Screen
      title={dog ? "Edit dog" : "New dog"}
      footer={<Button label="Save" onPress={handleSubmit(submitForm)} />}
    >
      <DogPhotoField control={control} dog={dog} />
      <FormTextField control={control} name="name" label="Name" autoCapitalize="words" />
      <FormTextField control={control} name="breed" label="Breed (optional)" />
      <BirthDateField control={control} />
      <Controller
        control={control}
        name="lineLengthM"
        render={({ field }) => (
          <LineLengthField lineLengthM={field.value} onChange={field.onChange} />
        )}
      />
      {dog && <DeleteDogRow dog={dog} onDeleted={returnToDogList} />}
    </Screen>
  );
}

function DogEditor({ dogId }: { dogId: string }): ReactElement {
  return (
    <RecordLoader query={useDog(dogId)} noun="Dog">
      {(dog) => <DogForm dog={dog} />}
    </RecordLoader>
  );
}

export function DogFormScreen({ route }: ScreenProps<"DogForm">): ReactElement {
  const { dogId } = route.params;
  return dogId ? <DogEditor dogId={dogId} /> : <DogForm dog={null} />;
}
