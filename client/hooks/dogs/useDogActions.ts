import { useDialog } from "@/contexts/DialogContext";
import { useSession } from "@/contexts/SessionContext";
import { useToast } from "@/contexts/ToastContext";
import type { Dog } from "@/lib/domain/records";
import { deleteDog, updateDog } from "@/lib/storage/dogs";
import { hasDogWalks } from "@/lib/storage/references";

interface DogActions {
  /** Deletes the dog, or archives it if it has walks. Resolves to false if the user cancels. */
  confirmDeleteDog(): Promise<boolean>;
  restoreDog(): void;
}

export function useDogActions(dog: Dog): DogActions {
  const { database } = useSession();
  const { confirm } = useDialog();
  const { showToast } = useToast();

  async function confirmDeleteDog(): Promise<boolean> {
    const isConfirmed = await confirm(
      hasDogWalks(database, dog.id)
        ? {
            title: `Archive ${dog.name}?`,
            message:
              "A dog with walks is archived, not deleted. The walks and statistics stay, and you can restore the dog at any time.",
            confirmLabel: "Archive",
          }
        : {
            title: `Delete ${dog.name}?`,
            message: "The profile and its photo are removed. This can't be undone.",
            confirmLabel: "Delete",
            isDestructive: true,
          },
    );
    if (isConfirmed) showToast(`${dog.name} was ${deleteDog(database, dog.id)}`);
    return isConfirmed;
  }

  function restoreDog(): void {
    updateDog(database, dog.id, { archived: false });
    showToast(`${dog.name} was restored`);
  }

  return { confirmDeleteDog, restoreDog };
}
