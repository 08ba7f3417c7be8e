import type { ReactElement } from "react";

import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { FigureRow } from "@/components/FigureRow";
import { useUnits } from "@/hooks/useUnits";
import { MS_PER_SECOND } from "@/lib/domain/time";
import { formatStopwatch } from "@/lib/format/time";
import { formatNumber, getDistanceFigure } from "@/lib/format/units";
import type { LayDraft } from "@/lib/recording/layDraft";
import type { LaySettings } from "@/lib/recording/types";
import { buildChecklist } from "@/lib/templates/checklist";
import { findTemplate } from "@/lib/templates/templates";

import { Checklist } from "./Checklist";

interface LayDraftFiguresProps {
  draft: LayDraft;
  settings: LaySettings;
}

export function LayDraftFigures({ draft, settings }: LayDraftFiguresProps): ReactElement {
  const units = useUnits();
  const { laidStart, path, markers, lengthM } = draft;
  const durationS = ((path.at(-1)?.t ?? laidStart) - laidStart) / MS_PER_SECOND;
  const template = findTemplate(settings.templateId);
  return (
    <Card>
      <FigureRow
        figures={[
          { label: "Length", ...getDistanceFigure(lengthM, units) },
          { label: "Markers", value: formatNumber(markers.length) },
          { label: "Time", value: formatStopwatch(durationS) },
        ]}
      />
      {template && settings.targets && (
        <>
          <Checklist items={buildChecklist(settings.targets, lengthM, markers)} />
          <AppText variant="caption" color="textSecondary">
            {template.name}, as a guide. Check the current rules with {template.ruleSource}.
          </AppText>
        </>
      )}
    </Card>
  );
}
