import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { Button } from "@/components/Button";
import { useDogActions } from "@/hooks/dogs/useDogActions";
import type { Dog } from "@/lib/domain/records";

import { DogAvatar } from "@/components/DogAvatar";
import { SplitRow } from "@/components/SplitRow";

interface ArchivedDogRowProps {
  dog: Dog;
}

export function ArchivedDogRow({ dog }: ArchivedDogRowProps): ReactElement {
  const navigation = useNavigation();
  const { restoreDog } = useDogActions(dog);
  return (
    <SplitRow
      title={dog.name}
      leading={<DogAvatar dogId={dog.id} name={dog.name} photoUrl={dog.photoUrl} />}
      onPress={() => navigation.navigate("DogDetail", { dogId: dog.id })}
      control={
        <Button
          label="Restore"
          accessibilityLabel={`Restore ${dog.name}`}
          variant="outline"
          size="small"
          onPress={restoreDog}
        />
      }
    />
  );
}
