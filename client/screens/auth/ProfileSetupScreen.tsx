import { zodResolver } from "@hookform/resolvers/zod";
import { type ReactElement, useState } from "react";
import { useForm } from "react-hook-form";
import { View } from "react-native";

import { AuthLayout } from "@/components/auth/AuthLayout";
import { Button } from "@/components/Button";
import { DisplayNameField } from "@/components/settings/DisplayNameField";
import { UnitsControl } from "@/components/settings/UnitsControl";
import { useAccount } from "@/contexts/AccountContext";
import { useUser } from "@/contexts/SessionContext";
import { useLocalMutation } from "@/hooks/data/useLocalMutation";
import { profileFormSchema } from "@/lib/account/forms";
import { updateUser } from "@/lib/storage/user";

export function ProfileSetupScreen(): ReactElement {
  const user = useUser();
  const { signOut } = useAccount();
  const [units, setUnits] = useState(user.units);
  const { mutate: saveProfile } = useLocalMutation(updateUser);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(profileFormSchema),
    defaultValues: { displayName: "" },
  });
  const submitProfile = handleSubmit(({ displayName }) => saveProfile({ displayName, units }));

  return (
    <AuthLayout title="Set up your profile">
      <DisplayNameField control={control} onSubmit={submitProfile} />
      <UnitsControl value={units} onChange={setUnits} />
      <View>
        <Button label="Continue" onPress={submitProfile} />
        <Button label="Use another email" variant="ghost" size="small" onPress={signOut} />
      </View>
    </AuthLayout>
  );
}
