const LIGHT_MAP_COLORS = {
  groundCentre: "#E9F2D9",
  groundEdge: "#D0E2B9",
  grid: "#4F7A3A",
  ink: "#2B4530",
  casing: "#FFFFFF",
  highlight: "#FFE14D",
  trimmed: "#7C877A",
};

type MapColors = typeof LIGHT_MAP_COLORS;

const DARK_MAP_COLORS: MapColors = {
  groundCentre: "#244531",
  groundEdge: "#1B3525",
  grid: "#8FC79B",
  ink: "#C3D6C6",
  casing: "#08120D",
  highlight: "#FFF0A0",
  trimmed: "#8A968C",
};

export function getMapColors(isDark: boolean): MapColors {
  return isDark ? DARK_MAP_COLORS : LIGHT_MAP_COLORS;
}

/** The same in both schemes; each fill has a contrast of 4.5 or more with `content`. */
export const PIN_COLORS = {
  content: "#FFFFFF",
  start: "#1B3A27",
  worked: "#17803F",
  passed: "#5B6460",
  indicated: "#17693B",
  put_back: "#8A5A14",
  cursor: "#B85400",
  device: "#17803F",
} as const;
