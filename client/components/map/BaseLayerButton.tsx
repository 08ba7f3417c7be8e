import { type ReactElement, useState } from "react";

import { ActionSheet } from "@/components/ActionSheet";
import { IconButton } from "@/components/IconButton";
import type { IconName } from "@/components/icons/Icon";
import { useBaseLayer } from "@/hooks/map/useBaseLayer";
import type { BaseLayer } from "./types";

const OPTIONS: { value: BaseLayer; title: string; subtitle: string; icon: IconName }[] = [
  { value: "standard", title: "Standard", subtitle: "Roads, paths and water", icon: "map" },
  { value: "satellite", title: "Satellite", subtitle: "Cover and clearings", icon: "globe" },
  { value: "plain", title: "Plain", subtitle: "A grid that needs no signal", icon: "grid" },
];

export function BaseLayerButton(): ReactElement {
  const { baseLayer, setBaseLayer } = useBaseLayer();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        label="Map type"
        icon="layers"
        variant="floating"
        onPress={() => setIsOpen(true)}
      />
      <ActionSheet
        title="Map type"
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        actions={OPTIONS.map(({ value, ...row }) => ({
          ...row,
          ...(value === baseLayer && { title: `${row.title} (in use)`, icon: "check" }),
          onPress: () => setBaseLayer(value),
        }))}
      />
    </>
  );
}
