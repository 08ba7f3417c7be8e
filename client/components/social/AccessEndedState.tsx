import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { EmptyState } from "@/components/EmptyState";

interface AccessEndedStateProps {
  message: string;
}

export function AccessEndedState({ message }: AccessEndedStateProps): ReactElement {
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="lock"
      title="No longer shared"
      message={message}
      action={{ label: "Go back", variant: "outline", onPress: navigation.goBack }}
    />
  );
}
