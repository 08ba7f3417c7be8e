import { format } from "date-fns/format";
import { unparse } from "papaparse";

import type { Units } from "@/lib/domain/records";
import {
  countPutBacks,
  getClosedOutcome,
  hasGpsFigures,
  isBlindWalk,
} from "@/lib/domain/walkFacts";
import { OUTCOME_LABELS, TRACK_TYPE_LABELS } from "@/lib/format/labels";
import {
  getPrecipitationUnit,
  getShortDistanceUnit,
  getTemperatureUnit,
  getWindSpeedUnit,
  toPrecipitation,
  toShortDistance,
  toTemperature,
  toWindSpeed,
} from "@/lib/format/units";
import { roundToDigits } from "@/lib/numbers";
import type { Database } from "@/lib/services";
import { iteratePages } from "@/lib/storage/paging";
import { listWalks, type WalkListItem } from "@/lib/storage/walkLists";

type Cell = string | number | null | undefined;
type Column = [heading: string, getCell: (walk: WalkListItem) => Cell];

/** Without it, Excel reads a CSV file in the system's legacy encoding. */
const BYTE_ORDER_MARK = "\uFEFF";

/** Papa Parse's own pattern misses text that has a line break or starts with a space. */
const FORMULA_PATTERN = /^(?:[\t\r\n]|\s*[=+\-@＝＋－＠])/;

function formatOutcomeCell(walk: WalkListItem): string {
  const outcome = getClosedOutcome(walk);
  return outcome ? OUTCOME_LABELS[outcome] : "To review";
}

/** Leaves the cell empty for a walk with no GPS, so that a spreadsheet's average skips it. */
function requireGps([heading, getCell]: Column): Column {
  return [heading, (walk) => (hasGpsFigures(walk.metrics) ? getCell(walk) : null)];
}

function createWeatherColumns(units: Units): Column[] {
  return [
    [
      `Temperature (${getTemperatureUnit(units)})`,
      ({ walkWeather }) => walkWeather && roundToDigits(toTemperature(walkWeather.tempC, units)),
    ],
    [
      `Wind (${getWindSpeedUnit(units)})`,
      ({ walkWeather }) => walkWeather && roundToDigits(toWindSpeed(walkWeather.windMs, units), 1),
    ],
    ["Wind from (°)", ({ walkWeather }) => walkWeather?.windDirDeg],
    ["Humidity (%)", ({ walkWeather }) => walkWeather?.humidityPct],
    [
      `Rain while ageing (${getPrecipitationUnit(units)})`,
      ({ ageingWeather }) =>
        ageingWeather && roundToDigits(toPrecipitation(ageingWeather.precipMm, units), 2),
    ],
  ];
}

function createColumns(units: Units): Column[] {
  const createDistanceColumn = (
    label: string,
    getDistanceM: (walk: WalkListItem) => number,
  ): Column => [
    `${label} (${getShortDistanceUnit(units)})`,
    (walk) => roundToDigits(toShortDistance(getDistanceM(walk), units)),
  ];
  return [
    ["Date", (walk) => format(walk.start, "yyyy-MM-dd")],
    ["Time", (walk) => format(walk.start, "HH:mm")],
    ["Dog", (walk) => walk.dogName],
    ["Trail", (walk) => walk.trackName],
    ["Type", (walk) => TRACK_TYPE_LABELS[walk.trackType]],
    createDistanceColumn("Trail length", (walk) => walk.trackLengthM),
    ["Trail age (h)", (walk) => roundToDigits(walk.metrics.ageH, 1)],
    ["Blind", (walk) => (isBlindWalk(walk) ? "Yes" : "No")],
    ["Outcome", formatOutcomeCell],
    ["Put back on", (walk) => countPutBacks(walk.events)],
    requireGps(["Held (%)", (walk) => roundToDigits(walk.metrics.heldPct)]),
    requireGps(createDistanceColumn("Max off", (walk) => walk.metrics.maxDevM)),
    requireGps(["Excursions", (walk) => walk.metrics.excursions]),
    createDistanceColumn("Corridor each side", (walk) => walk.corridorM),
    ["Markers worked (GPS)", (walk) => walk.metrics.workedMarkerIds.length],
    ["Markers passed (GPS)", (walk) => walk.metrics.passedMarkerIds.length],
    ["Markers corrected", (walk) => Object.keys(walk.markerOverrides).length],
    ["Dog indicated", (walk) => walk.events.filter(({ kind }) => kind === "indicated").length],
    createDistanceColumn("Walked", (walk) => walk.metrics.distanceM),
    ["Duration (min)", (walk) => roundToDigits(walk.metrics.durationS / 60, 1)],
    ...createWeatherColumns(units),
    ["Notes", (walk) => walk.notes],
  ];
}

/** One row for each of the dog's walks, newest first, in `units` and the phone's time zone. */
export function formatDogLogCsv(database: Database, dogId: string, units: Units): string {
  const walks = iteratePages((cursor) => listWalks(database, { dogId }, cursor));
  const columns = createColumns(units);
  const headings = columns.map(([heading]) => heading);
  const rows = Array.from(walks, (walk) => columns.map(([, getCell]) => getCell(walk)));
  return BYTE_ORDER_MARK + unparse([headings, ...rows], { escapeFormulae: FORMULA_PATTERN });
}
