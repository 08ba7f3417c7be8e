import { type ReactElement, useState } from "react";

import { Button } from "@/components/Button";
import { Notice } from "@/components/Notice";
import { Screen } from "@/components/Screen";
import { WeatherCredit } from "@/components/WeatherCredit";
import { useDialog } from "@/contexts/DialogContext";
import { useWalkAnalysis } from "@/hooks/result/useWalkAnalysis";
import type { WalkRecords } from "@/hooks/result/useWalkRecords";
import { useUnits } from "@/hooks/useUnits";
import {
  buildComparison,
  canShareMap,
  hasGpsFault,
  haveSameCorridor,
  type WalkPair,
} from "@/lib/compare/comparison";
import { formatShortDistance } from "@/lib/format/units";

import { ComparisonHeading } from "./ComparisonHeading";
import { ComparisonMaps } from "./ComparisonMaps";
import { ComparisonTable } from "./ComparisonTable";

interface ComparisonProps {
  first: WalkRecords;
  second: WalkRecords;
  onChangeSecond: () => void;
}

export function Comparison({ first, second, onChangeSecond }: ComparisonProps): ReactElement {
  const { confirm } = useDialog();
  const units = useUnits();
  const [isRevealed, setIsRevealed] = useState(false);
  const pair: WalkPair = [
    { ...first, analysis: useWalkAnalysis(first.track, first.walk) },
    { ...second, analysis: useWalkAnalysis(second.track, second.walk) },
  ];
  const corridors = pair.map(({ walk }) => formatShortDistance(walk.corridorM, units));
  const weather = pair.flatMap(({ walk }) => walk.walkWeather ?? walk.ageingWeather ?? []).at(0);

  async function confirmReveal(): Promise<void> {
    setIsRevealed(
      await confirm({
        title: "Show the hidden trail?",
        message: "Once you have seen it, you can't work it blind. It stays hidden everywhere else.",
        confirmLabel: "Show trail",
        cancelLabel: "Keep hidden",
      }),
    );
  }

  return (
    <Screen
      title="Compare"
      headerRight={
        <Button
          label="Change"
          accessibilityLabel="Change the second walk"
          variant="secondary"
          size="small"
          onPress={onChangeSecond}
        />
      }
    >
      <ComparisonMaps pair={pair} isRevealed={isRevealed} />
      <ComparisonHeading pair={pair} hasLineColors={canShareMap(pair, isRevealed)} />
      {!isRevealed && pair.some(({ track }) => track.hidden) && (
        <Notice
          tone="neutral"
          icon="eye-off"
          message="A hidden trail's route and length are left out."
          action={{ label: "Show here", icon: "eye", onPress: confirmReveal }}
        />
      )}
      {!haveSameCorridor(pair, units) && (
        <Notice
          tone="warning"
          title="The corridors differ"
          message={`${corridors.join(" against ")} on each side. A wider corridor gives more held and fewer excursions, so those two aren't ranked.`}
        />
      )}
      {pair.some(hasGpsFault) && (
        <Notice
          tone="warning"
          title="GPS was lost on the way"
          message="That can lower a walk's figures through no fault of the dog, so they aren't ranked."
        />
      )}
      {buildComparison(pair, units, isRevealed).map((section) => (
        <ComparisonTable key={section.title} section={section} />
      ))}
      {weather && <WeatherCredit source={weather.source} />}
    </Screen>
  );
}
