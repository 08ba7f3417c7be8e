import { type ReactElement, useRef, useState } from "react";
import type { View } from "react-native";

import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { RecordLoader } from "@/components/RecordLoader";
import { Screen } from "@/components/Screen";
import { SegmentedControl } from "@/components/SegmentedControl";
import { CardPreview } from "@/components/walkImage/CardPreview";
import { IMAGE_SIZE, ImageCard } from "@/components/walkImage/ImageCard";
import type { ColorScheme } from "@/constants/theme";
import { useServices } from "@/contexts/ServicesContext";
import { FixedTheme } from "@/contexts/ThemeContext";
import { useWalkRecords, type WalkRecords } from "@/hooks/result/useWalkRecords";
import type { ScreenProps } from "@/navigation/types";

const SCHEME_OPTIONS = [
  { value: "dark", label: "Forest", icon: "moon" },
  { value: "light", label: "Daylight", icon: "sun" },
] as const;

function WalkImage(records: WalkRecords): ReactElement {
  const { views, sharing } = useServices();
  const card = useRef<View>(null);
  const [scheme, setScheme] = useState<ColorScheme>("dark");

  async function shareImage(): Promise<void> {
    if (!card.current) return;
    const uri = await views.captureView(card.current, IMAGE_SIZE);
    await sharing.shareFile(uri, { mimeType: "image/png", title: "Share image" });
  }

  return (
    <Screen title="Share image" footer={<Button label="Share" icon="share" onPress={shareImage} />}>
      <CardPreview>
        <FixedTheme scheme={scheme}>
          <ImageCard ref={card} {...records} />
        </FixedTheme>
      </CardPreview>
      <SegmentedControl
        label="Colours"
        options={SCHEME_OPTIONS}
        value={scheme}
        onChange={setScheme}
      />
      <AppText variant="caption" color="textSecondary" align="center">
        {records.track.hidden
          ? "This trail is hidden, and the image shows its shape."
          : "The image shows the trail's shape, never where it is."}
      </AppText>
    </Screen>
  );
}

export function WalkImageScreen({ route }: ScreenProps<"WalkImage">): ReactElement {
  return (
    <RecordLoader query={useWalkRecords(route.params.walkId)} noun="Walk">
      {(records) => <WalkImage {...records} />}
    </RecordLoader>
  );
}
