import { Image } from "expo-image";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { ContourLines } from "@/components/icons/ContourLines";
import { Icon } from "@/components/icons/Icon";
import { BRAND, RADIUS, SPACING } from "@/constants/theme";
import { useServices } from "@/contexts/ServicesContext";
import { FixedTheme } from "@/contexts/ThemeContext";
import { useDogPhoto } from "@/hooks/data/useDogPhoto";
import type { Dog } from "@/lib/domain/records";
import { describeDog } from "@/lib/format/dog";

interface DogHeaderProps {
  dog: Dog;
}

export function DogHeader({ dog }: DogHeaderProps): ReactElement {
  const photoUri = useDogPhoto({ dogId: dog.id, photoUrl: dog.photoUrl });
  const description = describeDog(dog, useServices().clock.now());
  return (
    <FixedTheme scheme="dark">
      <View style={styles.header}>
        {photoUri && (
          <Image
            source={{ uri: photoUri }}
            accessibilityLabel={`Photo of ${dog.name}`}
            style={styles.photo}
          />
        )}
        <View style={styles.caption}>
          <ContourLines />
          {!photoUri && (
            <View style={styles.emblem}>
              <Icon name="dog" color="onAction" size={34} />
            </View>
          )}
          <View>
            <AppText variant="title" role="heading">
              {dog.name}
            </AppText>
            {description !== "" && <AppText variant="small">{description}</AppText>}
          </View>
        </View>
      </View>
    </FixedTheme>
  );
}

const styles = StyleSheet.create({
  header: { borderRadius: RADIUS.card, backgroundColor: BRAND.green, overflow: "hidden" },
  photo: { width: "100%", aspectRatio: 16 / 10 },
  caption: {
    gap: SPACING.md,
    paddingHorizontal: SPACING.xl,
    paddingVertical: SPACING.lg,
    overflow: "hidden",
  },
  emblem: {
    alignSelf: "flex-start",
    padding: SPACING.md,
    borderRadius: RADIUS.pill,
    backgroundColor: BRAND.gold,
  },
});
