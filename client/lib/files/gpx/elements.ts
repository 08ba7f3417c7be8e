import {
  assertSupportedVersion,
  EXTENSION_PREFIX,
  markerExtensionSchema,
  parseExtension,
  trackExtensionSchema,
  weatherExtensionSchema,
} from "./extension";
import { assertCountWithinLimit } from "./limits";
import type { GpxLine, GpxWaypoint } from "./types";
import { parseCoordinate, parseDecimal, parseTime } from "./values";

export interface ParseState {
  lines: GpxLine[];
  waypoints: GpxWaypoint[];
  pointCount: number;
  /** The most recently opened line and point, to which child elements apply. */
  line: GpxLine;
  point: GpxWaypoint;
}

/** How one element is read. An element that no rule names is skipped with its descendants. */
export interface ElementRule {
  onOpen?: (state: ParseState, attributes: Record<string, string>) => void;
  onText?: (state: ParseState, text: string) => void;
  children?: Map<string, ElementRule>;
}

type ChildRules = Record<string, ElementRule>;

function createRule(children: ChildRules, onOpen?: ElementRule["onOpen"]): ElementRule {
  return { onOpen, children: new Map(Object.entries(children)) };
}

const POINT_CHILDREN: ChildRules = {
  ele: { onText: ({ point }, text) => (point.alt = parseDecimal(text)) },
  time: { onText: ({ point }, text) => (point.t = parseTime(text)) },
};

const FIX_RULE = createRule({}, ({ point }, { accM = "", speedMps = "" }) => {
  point.accM = parseDecimal(accM);
  point.speedMps = parseDecimal(speedMps);
});

const LINE_POINT_RULE = createRule(
  { ...POINT_CHILDREN, extensions: createRule({ [`${EXTENSION_PREFIX}:fix`]: FIX_RULE }) },
  (state, attributes) => {
    state.pointCount += 1;
    assertCountWithinLimit("points", state.pointCount);
    state.point = parseCoordinate(attributes);
    state.line.points.push(state.point);
  },
);

const WAYPOINT_RULE = createRule(
  {
    ...POINT_CHILDREN,
    name: { onText: ({ point }, text) => (point.name = text) },
    desc: { onText: ({ point }, text) => (point.description = text) },
    type: { onText: ({ point }, text) => (point.type = text) },
    extensions: createRule({
      [`${EXTENSION_PREFIX}:marker`]: createRule({}, ({ point }, attributes) => {
        point.markerKind = parseExtension(markerExtensionSchema, attributes).kind;
      }),
    }),
  },
  (state, attributes) => {
    state.point = parseCoordinate(attributes);
    state.waypoints.push(state.point);
    assertCountWithinLimit("waypoints", state.waypoints.length);
  },
);

const LINE_EXTENSIONS_RULE = createRule({
  [`${EXTENSION_PREFIX}:track`]: createRule({}, ({ line }, attributes) => {
    assertSupportedVersion(attributes);
    line.trackExtension = parseExtension(trackExtensionSchema, attributes);
  }),
  [`${EXTENSION_PREFIX}:weather`]: createRule({}, ({ line }, attributes) => {
    line.layWeather = parseExtension(weatherExtensionSchema, attributes);
  }),
  [`${EXTENSION_PREFIX}:walk`]: createRule({}, ({ line }, attributes) => {
    assertSupportedVersion(attributes);
    line.isExportedWalk = true;
  }),
});

function createLineRule(isRoute: boolean, children: ChildRules): ElementRule {
  return createRule(
    {
      ...children,
      name: { onText: ({ line }, text) => (line.name = text) },
      desc: { onText: ({ line }, text) => (line.description = text) },
      extensions: LINE_EXTENSIONS_RULE,
    },
    (state) => {
      state.line = { isRoute, points: [] };
      state.lines.push(state.line);
      assertCountWithinLimit("tracks", state.lines.length);
    },
  );
}

/** The elements that GPX 1.0 and 1.1 share, and Spoorline's extension. */
export const ROOT_RULE = createRule({
  wpt: WAYPOINT_RULE,
  trk: createLineRule(false, { trkseg: createRule({ trkpt: LINE_POINT_RULE }) }),
  rte: createLineRule(true, { rtept: LINE_POINT_RULE }),
});
