import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useState } from "react";

import type { ImportFrame } from "@/components/files/importFrame";
import { ImportRefusal } from "@/components/files/ImportRefusal";
import { LineImport } from "@/components/files/LineImport";
import { LineList } from "@/components/files/LineList";
import { TaskProgress } from "@/components/files/TaskProgress";
import { Screen } from "@/components/Screen";
import { useGpxFile } from "@/hooks/files/useGpxFile";
import { getUserMessage } from "@/lib/errors";
import type { GpxDocument, GpxLine } from "@/lib/files/gpx/types";
import type { AppStackParams, ScreenProps } from "@/navigation/types";

type Navigation = ScreenProps<"ImportFile">["navigation"];

interface DocumentImportProps {
  gpx: GpxDocument;
  trackId?: string;
}

function DocumentImport({ gpx: { lines, waypoints }, trackId }: DocumentImportProps): ReactElement {
  const navigation = useNavigation<Navigation>();
  const hasChoice = lines.length > 1;
  const [line, setLine] = useState(hasChoice ? null : lines[0]);
  const [importedLines, setImportedLines] = useState<GpxLine[]>([]);

  if (!line) {
    return (
      <Screen title="Choose a track" isScrollable={false}>
        <LineList lines={lines} importedLines={importedLines} onSelect={setLine} />
      </Screen>
    );
  }

  // With several lines, Back from the new record returns to the list for the next one.
  const openRecord: ImportFrame["onImported"] = (record) => {
    const openScreen = hasChoice ? navigation.push : navigation.replace;
    if ("walkId" in record) openScreen("WalkResult", record);
    else openScreen("TrackDetail", record);
    if (!hasChoice) return;
    setImportedLines([...importedLines, line]);
    setLine(null);
  };
  return (
    <LineImport
      line={line}
      waypoints={waypoints}
      trackId={trackId}
      onBack={hasChoice ? () => setLine(null) : undefined}
      onImported={openRecord}
    />
  );
}

function FileImport({ uri, trackId }: AppStackParams["ImportFile"]): ReactElement {
  const navigation = useNavigation();
  const { query, progressFraction } = useGpxFile(uri);
  if (query.data) return <DocumentImport gpx={query.data} trackId={trackId} />;
  return (
    <Screen title="Import file">
      {query.isError ? (
        <ImportRefusal
          title="Nothing was imported"
          message={getUserMessage(query.error)}
          trackId={trackId}
        />
      ) : (
        <TaskProgress
          icon="file"
          title="Reading the file"
          message="Nothing is saved until you have seen what it holds."
          fraction={progressFraction}
          onCancel={navigation.goBack}
        />
      )}
    </Screen>
  );
}

export function ImportFileScreen({ route }: ScreenProps<"ImportFile">): ReactElement {
  return <FileImport key={route.params.uri} {...route.params} />;
}
