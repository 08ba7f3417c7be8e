import { fireEvent, render, screen } from "@testing-library/react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";

import { buildTrack } from "../../../dev/fixtures/records";
import { createTrackLayers, fitLayers } from "./layers";
import { PlainMap } from "./PlainMap";

jest.mock("../icons/Icon", () => ({ Icon: () => null }));

test("moving the position does not redraw the lines", () => {
  const track = buildTrack();
  const { lines, pins } = createTrackLayers(track);
  const camera = fitLayers({ lines, pins });
  const readLines = jest.fn(() => lines);
  const layers = {
    pins,
    get lines() {
      return readLines();
    },
  };
  const createMap = (pointIndex: number) => (
    <GestureHandlerRootView>
      <PlainMap
        layers={layers}
        camera={camera}
        position={{ kind: "cursor", coordinate: track.path[pointIndex] }}
        insets={{ top: 0, bottom: 0 }}
        units="km"
        isInteractive
        summary="Map"
      />
    </GestureHandlerRootView>
  );
  render(createMap(0));
  fireEvent(screen.getByLabelText("Map"), "layout", {
    nativeEvent: { layout: { width: 360, height: 300 } },
  });
  expect(readLines).toHaveBeenCalledTimes(1);

  screen.rerender(createMap(20));

  expect(readLines).toHaveBeenCalledTimes(1);
});
