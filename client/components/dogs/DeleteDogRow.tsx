import type { ReactElement } from "react";

import { ListGroup } from "@/components/ListGroup";
import { ListRow } from "@/components/ListRow";
import { useLocalQuery } from "@/hooks/data/useLocalQuery";
import { useDogActions } from "@/hooks/dogs/useDogActions";
import type { Dog } from "@/lib/domain/records";
import { hasDogWalks } from "@/lib/storage/references";

interface DeleteDogRowProps {
  dog: Dog;
  onDeleted: () => void;
}

export function DeleteDogRow({ dog, onDeleted }: DeleteDogRowProps): ReactElement | null {
  const { confirmDeleteDog } = useDogActions(dog);
  const { data: hasWalks } = useLocalQuery(["hasDogWalks", dog.id], (database) =>
    hasDogWalks(database, dog.id),
  );
  if (hasWalks === undefined || (hasWalks && dog.archived)) return null;
  return (
    <ListGroup>
      <ListRow
        title={hasWalks ? "Archive dog" : "Delete dog"}
        subtitle={hasWalks ? "Keeps the walks and statistics" : undefined}
        icon={hasWalks ? "archive" : "trash-2"}
        isDestructive={!hasWalks}
        trailing={null}
        onPress={async () => {
          if (await confirmDeleteDog()) onDeleted();
        }}
      />
    </ListGroup>
  );
}
