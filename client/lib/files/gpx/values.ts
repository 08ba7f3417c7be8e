import { parseISO } from "date-fns/parseISO";

import type { Coordinate, EpochMs } from "@/lib/domain/geometry";

/** A value that is not valid GPX. `message` is a lower-case phrase; the reader adds the line. */
export class GpxValueError extends Error {
  override name = "GpxValueError";
}

const MAX_QUOTED_LENGTH = 40;
const MAX_TIME = Date.UTC(2100, 0);
const DECIMAL_PATTERN = /^[+-]?(?:\d+(?:[.,]\d*)?|[.,]\d+)(?:e[+-]?\d+)?$/i;
const TIME_PATTERN =
  /^(\d{4}-?\d\d-?\d\d)(?:[T ]([\d:.,]+))? ?(?:Z|UTC|GMT)?([+-]\d\d(?::?\d\d)?)?$/i;

function quoteValue(value: string): string {
  return `“${value.slice(0, MAX_QUOTED_LENGTH)}”`;
}

/** Accepts a decimal comma, which exporters write under some locales. */
export function parseDecimal(text: string): number | undefined {
  const trimmedText = text.trim();
  return DECIMAL_PATTERN.test(trimmedText) ? Number(trimmedText.replace(",", ".")) : undefined;
}

function parseDegrees(text: string | undefined, axisName: string, limitDeg: number): number {
  if (text === undefined) throw new GpxValueError(`a point with no ${axisName}`);
  const degrees = parseDecimal(text);
  if (degrees === undefined || Math.abs(degrees) > limitDeg) {
    throw new GpxValueError(
      `the ${axisName} ${quoteValue(text)}, which isn't a number from −${limitDeg} to ${limitDeg}`,
    );
  }
  return degrees;
}

export function parseCoordinate(attributes: Record<string, string | undefined>): Coordinate {
  return {
    lat: parseDegrees(attributes.lat, "latitude", 90),
    lon: parseDegrees(attributes.lon, "longitude", 180),
  };
}

/**
 * Parses an ISO 8601 time; one with no zone is UTC, as GPX defines. Returns undefined for empty
 * text and for the placeholders (1970 and earlier, or the far future) that devices write in place of no time.
 */
export function parseTime(text: string): EpochMs | undefined {
  const trimmedText = text.trim();
  if (trimmedText === "") return undefined;
  const match = TIME_PATTERN.exec(trimmedText);
  const t = match ? parseISO(`${match[1]}T${match[2] ?? "00"}${match[3] ?? "Z"}`).getTime() : NaN;
  if (Number.isNaN(t)) {
    throw new GpxValueError(
      `the time ${quoteValue(trimmedText)}, which isn't written like 2026-05-31T14:05:00Z`,
    );
  }
  return t > 0 && t < MAX_TIME ? t : undefined;
}
