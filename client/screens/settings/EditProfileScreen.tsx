import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { useForm, useWatch } from "react-hook-form";
import { StyleSheet, View } from "react-native";

import { Avatar } from "@/components/Avatar";
import { Button } from "@/components/Button";
import { ListGroup } from "@/components/ListGroup";
import { ListRow } from "@/components/ListRow";
import { Screen } from "@/components/Screen";
import { DisplayNameField } from "@/components/settings/DisplayNameField";
import { useUser } from "@/contexts/SessionContext";
import { useLocalMutation } from "@/hooks/data/useLocalMutation";
import { useUnsavedChangesGuard } from "@/hooks/useUnsavedChangesGuard";
import { profileFormSchema } from "@/lib/account/forms";
import { formatDate } from "@/lib/format/time";
import { updateUser } from "@/lib/storage/user";
import type { ScreenProps } from "@/navigation/types";

export function EditProfileScreen({ navigation }: ScreenProps<"EditProfile">): ReactElement {
  const user = useUser();
  const { mutate: saveUser } = useLocalMutation(updateUser);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(profileFormSchema),
    defaultValues: { displayName: user.displayName ?? "" },
  });
  const typedName = useWatch({ control, name: "displayName" });
  const allowLeave = useUnsavedChangesGuard(formState.isDirty);

  function closeScreen(): void {
    allowLeave();
    navigation.popTo("Home", { screen: "Settings" });
  }
  const submitProfile = handleSubmit((profile) => saveUser(profile, { onSuccess: closeScreen }));

  return (
    <Screen title="Your profile" footer={<Button label="Save" onPress={submitProfile} />}>
      <View style={styles.avatar}>
        <Avatar name={typedName} size={96} />
      </View>
      <DisplayNameField control={control} onSubmit={submitProfile} />
      <ListGroup footnote="Your email is only used to sign in. Friends never see it.">
        <ListRow icon="mail" title="Email" subtitle={user.email} />
        <ListRow icon="calendar" title="Joined" subtitle={formatDate(user.createdAt)} />
      </ListGroup>
    </Screen>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: "center" },
});
