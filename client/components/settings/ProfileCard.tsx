import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Avatar } from "@/components/Avatar";
import { Card } from "@/components/Card";
import { Icon } from "@/components/icons/Icon";
import { BRAND, SPACING } from "@/constants/theme";
import { useUser } from "@/contexts/SessionContext";
import { FixedTheme } from "@/contexts/ThemeContext";

export function ProfileCard(): ReactElement {
  const navigation = useNavigation();
  const { displayName, email } = useUser();
  const name = displayName ?? email;
  return (
    <FixedTheme scheme="dark">
      <Card
        aria-label={`Edit profile: ${name}, ${email}`}
        onPress={() => navigation.navigate("EditProfile")}
        style={styles.card}
      >
        <FixedTheme scheme="light">
          <Avatar name={name} size={56} />
        </FixedTheme>
        <View style={styles.text}>
          <AppText variant="heading" numberOfLines={2}>
            {name}
          </AppText>
          <AppText variant="small" color="textSecondary" numberOfLines={1}>
            {email}
          </AppText>
        </View>
        <Icon name="edit-2" color="action" />
      </Card>
    </FixedTheme>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.lg,
    backgroundColor: BRAND.green,
  },
  text: { flex: 1, gap: 2 },
});
