import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/Button";
import { ListRow } from "@/components/ListRow";
import { SPACING } from "@/constants/theme";
import { useDogActions } from "@/hooks/dogs/useDogActions";
import type { Dog } from "@/lib/domain/records";

import { DogAvatar } from "./DogAvatar";

interface ArchivedDogRowProps {
  dog: Dog;
}

export function ArchivedDogRow({ dog }: ArchivedDogRowProps): ReactElement {
  const navigation = useNavigation();
  const { restoreDog } = useDogActions(dog);
  return (
    <View style={styles.row}>
      <View style={styles.link}>
        <ListRow
          title={dog.name}
          leading={<DogAvatar dogId={dog.id} name={dog.name} photoUrl={dog.photoUrl} />}
          trailing={null}
          onPress={() => navigation.navigate("DogDetail", { dogId: dog.id })}
        />
      </View>
      <Button
        label="Restore"
        accessibilityLabel={`Restore ${dog.name}`}
        variant="outline"
        size="small"
        onPress={restoreDog}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", paddingRight: SPACING.lg },
  link: { flex: 1 },
});
