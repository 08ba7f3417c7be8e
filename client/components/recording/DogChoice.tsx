import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useEffect, useRef } from "react";

import { Button } from "@/components/Button";
import { Chip } from "@/components/Chip";
import { ChipRow } from "@/components/ChipRow";
import { Field } from "@/components/Field";
import { Notice } from "@/components/Notice";
import type { Dog } from "@/lib/domain/records";

interface DogChoiceProps {
  dogs: readonly Dog[];
  dogId: string | null;
  error?: string;
  onChange: (dogId: string) => void;
}

/** A dog that is added from here becomes the choice. */
export function DogChoice({ dogs, dogId, error, onChange }: DogChoiceProps): ReactElement {
  const navigation = useNavigation();
  const dogsBeforeAdding = useRef<readonly Dog[] | null>(null);

  function addDog(): void {
    dogsBeforeAdding.current = dogs;
    navigation.navigate("DogForm", {});
  }

  useEffect(() => {
    const knownDogs = dogsBeforeAdding.current;
    const addedDog = knownDogs && dogs.find((dog) => !knownDogs.some(({ id }) => id === dog.id));
    if (!addedDog) return;
    dogsBeforeAdding.current = null;
    onChange(addedDog.id);
  }, [dogs, onChange]);

  if (dogs.length === 0) {
    return (
      <Notice
        tone={error ? "danger" : "accent"}
        icon="dog"
        title="Who is walking it?"
        message="Each walk goes into one dog's log."
        action={{ label: "Add a dog", icon: "plus", onPress: addDog }}
      />
    );
  }
  return (
    <Field label="Dog" error={error}>
      <ChipRow label="Dog">
        {dogs.map((dog) => (
          <Chip
            key={dog.id}
            label={dog.name}
            icon="dog"
            isSelected={dog.id === dogId}
            onPress={() => onChange(dog.id)}
          />
        ))}
        <Button
          label="Add"
          accessibilityLabel="Add a dog"
          icon="plus"
          variant="ghost"
          size="small"
          onPress={addDog}
        />
      </ChipRow>
    </Field>
  );
}
