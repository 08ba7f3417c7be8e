import { CommonActions, useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import type { ImportFrame } from "@/components/files/importFrame";
import { ImportRefusal } from "@/components/files/ImportRefusal";
import { LineImport } from "@/components/files/LineImport";
import { LineList } from "@/components/files/LineList";
import { TaskProgress } from "@/components/files/TaskProgress";
import { Screen } from "@/components/Screen";
import { useGpxFile } from "@/hooks/files/useGpxFile";
import { getUserMessage } from "@/lib/errors";
import type { GpxDocument } from "@/lib/files/gpx/types";
import type { AppStackParams, ScreenProps } from "@/navigation/types";

type Navigation = ScreenProps<"ImportFile">["navigation"];

interface DocumentImportProps {
  gpx: GpxDocument;
  params: AppStackParams["ImportFile"];
}

function DocumentImport({ gpx: { lines, waypoints }, params }: DocumentImportProps): ReactElement {
  const navigation = useNavigation<Navigation>();
  const { trackId, lineIndex, importedIndexes = [] } = params;

  if (lines.length > 1 && lineIndex === undefined) {
    return (
      <Screen title="Choose a track" isScrollable={false}>
        <LineList
          lines={lines}
          importedLines={importedIndexes.map((index) => lines[index])}
          onSelect={(line) =>
            navigation.push("ImportFile", { ...params, lineIndex: lines.indexOf(line) })
          }
        />
      </Screen>
    );
  }

  // With several lines, Back from the new record returns to the list, which marks this one.
  const openRecord: ImportFrame["onImported"] = (record) => {
    if (lineIndex !== undefined) {
      navigation.dispatch({
        ...CommonActions.setParams({ importedIndexes: [...importedIndexes, lineIndex] }),
        source: navigation.getState().routes.at(-2)?.key,
      });
    }
    if ("walkId" in record) navigation.replace("WalkResult", record);
    else navigation.replace("TrackDetail", record);
  };
  return (
    <LineImport
      line={lines[lineIndex ?? 0]}
      waypoints={waypoints}
      trackId={trackId}
      onImported={openRecord}
    />
  );
}

function FileImport(params: AppStackParams["ImportFile"]): ReactElement {
  const { uri, trackId } = params;
  const navigation = useNavigation();
  const { query, progressFraction } = useGpxFile(uri);
  if (query.data) return <DocumentImport gpx={query.data} params={params} />;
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
