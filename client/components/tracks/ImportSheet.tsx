import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { ActionSheet } from "@/components/ActionSheet";
import type { SheetProps } from "@/components/Sheet";
import { useImportFile } from "@/hooks/files/useImportFile";

export function ImportSheet(props: Pick<SheetProps, "isOpen" | "onClose">): ReactElement {
  const navigation = useNavigation();
  const importFile = useImportFile();
  return (
    <ActionSheet
      {...props}
      title="Import a trail"
      actions={[
        {
          title: "Import code",
          subtitle: "Type or scan a code from the layer",
          icon: "hash",
          onPress: () => navigation.navigate("ImportCode", {}),
        },
        {
          title: "Import file",
          subtitle: "A GPX file from Spoorline, a collar or a GPS",
          icon: "file",
          onPress: () => importFile(),
        },
      ]}
    />
  );
}
