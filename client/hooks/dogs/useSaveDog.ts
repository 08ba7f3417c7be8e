import { toByteArray } from "base64-js";

import { useServices } from "@/contexts/ServicesContext";
import { useSession } from "@/contexts/SessionContext";
import type { Dog } from "@/lib/domain/records";
import { pickDirtyValues } from "@/lib/forms/dirtyValues";
import type { DogFormValues } from "@/lib/forms/dogForm";
import { runInTransaction } from "@/lib/storage/database";
import { createDog, updateDog } from "@/lib/storage/dogs";
import { setDogPhoto } from "@/lib/storage/photos";

type SaveDog = (
  values: DogFormValues,
  dirtyFields: Partial<Record<keyof DogFormValues, unknown>>,
) => void;

/** Returns a function that updates `dog` from the form, or creates a dog when `dog` is null. */
export function useSaveDog(dog: Dog | null): SaveDog {
  const { clock, createId } = useServices();
  const { database } = useSession();

  return ({ photo, ...fields }, dirtyFields) =>
    runInTransaction(database, () => {
      const id = dog?.id ?? createId();
      if (dog) updateDog(database, id, pickDirtyValues(fields, dirtyFields));
      else createDog(database, { ...fields, id, archived: false, createdAt: clock.now() });
      if (photo) setDogPhoto(database, id, toByteArray(photo));
      else if (photo === null && dog) setDogPhoto(database, id, null);
    });
}
