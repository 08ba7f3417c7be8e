import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { Notice } from "@/components/Notice";

export function ExpiredTokenNotice(): ReactElement {
  const navigation = useNavigation();
  return (
    <Notice
      tone="warning"
      icon="lock"
      title="Your sign-in has expired"
      message="You can still lay and walk trails. They stay on this phone until you sign in."
      action={{ label: "Sign in again", onPress: () => navigation.navigate("Reauthenticate") }}
    />
  );
}
