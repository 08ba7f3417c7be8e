import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { ArchivedDogRow } from "@/components/dogs/ArchivedDogRow";
import { DogCard } from "@/components/dogs/DogCard";
import { EmptyState } from "@/components/EmptyState";
import { ErrorState } from "@/components/ErrorState";
import { IconButton } from "@/components/IconButton";
import { ListGroup } from "@/components/ListGroup";
import { Screen } from "@/components/Screen";
import { SkeletonList } from "@/components/Skeleton";
import { useDogs } from "@/hooks/data/records";

export function DogsScreen(): ReactElement {
  const navigation = useNavigation();
  const dogs = useDogs();
  const activeDogs = dogs.data?.filter((dog) => !dog.archived) ?? [];
  const archivedDogs = dogs.data?.filter((dog) => dog.archived) ?? [];
  const addAction = {
    label: "Add a dog",
    icon: "plus",
    onPress: () => navigation.navigate("DogForm", {}),
  } as const;

  return (
    <Screen
      title="Dogs"
      isTab
      headerRight={activeDogs.length > 0 && <IconButton {...addAction} variant="primary" />}
    >
      {dogs.isPending && <SkeletonList heights={[164, 164]} />}
      {dogs.isError && <ErrorState error={dogs.error} onRetry={dogs.refetch} />}
      {dogs.isSuccess && activeDogs.length === 0 && (
        <EmptyState
          icon="dog"
          title={archivedDogs.length > 0 ? "No dogs in training" : "No dogs yet"}
          message="Add the dog you train with. Each dog keeps its own walks and statistics."
          action={addAction}
        />
      )}
      {activeDogs.map((dog) => (
        <DogCard key={dog.id} dog={dog} />
      ))}
      {archivedDogs.length > 0 && (
        <ListGroup title="Archived" footnote="An archived dog keeps its walks and statistics.">
          {archivedDogs.map((dog) => (
            <ArchivedDogRow key={dog.id} dog={dog} />
          ))}
        </ListGroup>
      )}
    </Screen>
  );
}
