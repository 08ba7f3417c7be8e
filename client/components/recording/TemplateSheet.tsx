import type { ReactElement } from "react";

import { ActionSheet } from "@/components/ActionSheet";
import { useUnits } from "@/hooks/useUnits";
import { formatAge } from "@/lib/format/time";
import { formatShortDistance } from "@/lib/format/units";
import { type Template, TEMPLATES } from "@/lib/templates/templates";

interface TemplateSheetProps {
  isOpen: boolean;
  onChoose: (template: Template) => void;
  onClose: () => void;
}

export function TemplateSheet({ onChoose, ...sheetProps }: TemplateSheetProps): ReactElement {
  const units = useUnits();
  const actions = TEMPLATES.map((template) => ({
    title: template.name,
    subtitle: [
      template.country,
      formatShortDistance(template.targets.lengthM, units),
      formatAge(template.targetAgeH),
    ].join(" · "),
    icon: "clipboard" as const,
    onPress: () => onChoose(template),
  }));
  return <ActionSheet {...sheetProps} title="Train for a test" actions={actions} />;
}
