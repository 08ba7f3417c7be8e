import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Field } from "@/components/Field";
import { ListGroup } from "@/components/ListGroup";
import { SegmentedControl } from "@/components/SegmentedControl";
import { SPACING } from "@/constants/theme";
import { useUser } from "@/contexts/SessionContext";
import { useAppearance } from "@/contexts/ThemeContext";
import { useLocalMutation } from "@/hooks/data/useLocalMutation";
import { updateUser } from "@/lib/storage/user";

import { CorridorStepper } from "@/components/CorridorStepper";
import { UnitsControl } from "./UnitsControl";

const APPEARANCE_OPTIONS = [
  { value: "system", label: "Automatic" },
  { value: "light", label: "Light" },
  { value: "dark", label: "Dark" },
] as const;

export function PreferenceGroup(): ReactElement {
  const user = useUser();
  const { mutate: saveUser } = useLocalMutation(updateUser);
  const { appearance, setAppearance } = useAppearance();
  return (
    <ListGroup title="Preferences">
      <View style={styles.row}>
        <UnitsControl value={user.units} onChange={(units) => saveUser({ units })} />
      </View>
      <View style={styles.row}>
        <Field label="Default corridor" hint="How far the dog may stray and still hold the trail">
          <CorridorStepper
            label="Default corridor"
            valueM={user.defaultCorridorM}
            onChange={(defaultCorridorM) => saveUser({ defaultCorridorM })}
          />
        </Field>
      </View>
      <View style={styles.row}>
        <Field label="Appearance">
          <SegmentedControl
            label="Appearance"
            options={APPEARANCE_OPTIONS}
            value={appearance}
            onChange={setAppearance}
          />
        </Field>
      </View>
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  row: { padding: SPACING.lg },
});
