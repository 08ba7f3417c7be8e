import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { IconButton } from "@/components/IconButton";
import { useExportDogLog } from "@/hooks/files/useExportDogLog";
import type { Dog } from "@/lib/domain/records";

interface DogHeaderActionsProps {
  dog: Dog;
  hasWalks: boolean;
}

export function DogHeaderActions({ dog, hasWalks }: DogHeaderActionsProps): ReactElement {
  const navigation = useNavigation();
  const exportDogLog = useExportDogLog();
  return (
    <>
      {hasWalks && (
        <IconButton label="Export log as CSV" icon="share" onPress={() => exportDogLog(dog)} />
      )}
      <IconButton
        label="Edit dog"
        icon="edit-2"
        onPress={() => navigation.navigate("DogForm", { dogId: dog.id })}
      />
    </>
  );
}
