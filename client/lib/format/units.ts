import type { Units } from "@/lib/domain/records";

export const METRES_PER_YARD = 0.9144;
export const MILLILITRES_PER_FLUID_OUNCE = 29.5735;
const METRES_PER_MILE = 1609.344;
const MILLIMETRES_PER_INCH = 25.4;
const KMH_PER_MPS = 3.6;
const MPH_PER_MPS = 3600 / METRES_PER_MILE;

/** Handlers speak of a "1,200 m trail", so short units run well past a kilometre. */
const LONG_DISTANCE_THRESHOLD_M = 3000;

/** Shown in place of a value that is unknown. */
export const NO_VALUE = "–";

export interface Quantity {
  value: string;
  unit: string;
}

// Building a formatter is slow on Hermes, so each is built once.
const NUMBER_FORMATS = [0, 1, 2].map(
  (digits) => new Intl.NumberFormat(undefined, { maximumFractionDigits: digits }),
);

export function formatNumber(value: number, maxFractionDigits: 0 | 1 | 2 = 0): string {
  const scale = 10 ** maxFractionDigits;
  // Adding 0 turns -0 into 0.
  return NUMBER_FORMATS[maxFractionDigits].format(Math.round(value * scale) / scale + 0);
}

export function formatPercent(percent: number): string {
  return `${formatNumber(percent)}%`;
}

export function getPercentFigure(percent: number | null): { value: string; unit?: string } {
  return percent === null ? { value: NO_VALUE } : { value: formatNumber(percent), unit: "%" };
}

export function formatQuantity({ value, unit }: Quantity): string {
  return `${value}\u00A0${unit}`;
}

export function getShortDistanceUnit(units: Units): string {
  return units === "km" ? "m" : "yd";
}

/** Converts metres to the user's short unit. */
export function toShortDistance(distanceM: number, units: Units): number {
  return units === "km" ? distanceM : distanceM / METRES_PER_YARD;
}

/** Converts a distance in the user's short unit to metres. */
export function fromShortDistance(distance: number, units: Units): number {
  return units === "km" ? distance : distance * METRES_PER_YARD;
}

export function getShortDistanceFigure(distanceM: number, units: Units): Quantity {
  return {
    value: formatNumber(toShortDistance(distanceM, units)),
    unit: getShortDistanceUnit(units),
  };
}

export function getDistanceFigure(distanceM: number, units: Units): Quantity {
  if (distanceM < LONG_DISTANCE_THRESHOLD_M) return getShortDistanceFigure(distanceM, units);
  const metresPerUnit = units === "km" ? 1000 : METRES_PER_MILE;
  return { value: formatNumber(distanceM / metresPerUnit, 1), unit: units };
}

export function formatShortDistance(distanceM: number, units: Units): string {
  return formatQuantity(getShortDistanceFigure(distanceM, units));
}

export function formatDistance(distanceM: number, units: Units): string {
  return formatQuantity(getDistanceFigure(distanceM, units));
}

export function toSpeed(speedMps: number, units: Units): number {
  return speedMps * (units === "km" ? KMH_PER_MPS : MPH_PER_MPS);
}

export function getSpeedFigure(speedMps: number, units: Units): Quantity {
  return {
    value: formatNumber(toSpeed(speedMps, units), 1),
    unit: units === "km" ? "km/h" : "mph",
  };
}

export function formatSpeed(speedMps: number, units: Units): string {
  return formatQuantity(getSpeedFigure(speedMps, units));
}

export function getWindSpeedUnit(units: Units): string {
  return units === "km" ? "m/s" : "mph";
}

export function toWindSpeed(speedMps: number, units: Units): number {
  return units === "km" ? speedMps : speedMps * MPH_PER_MPS;
}

export function formatWindSpeed(speedMps: number, units: Units): string {
  const value = formatNumber(toWindSpeed(speedMps, units), units === "km" ? 1 : 0);
  return formatQuantity({ value, unit: getWindSpeedUnit(units) });
}

export function getTemperatureUnit(units: Units): string {
  return units === "km" ? "°C" : "°F";
}

export function toTemperature(tempC: number, units: Units): number {
  return units === "km" ? tempC : tempC * 1.8 + 32;
}

export function formatTemperature(tempC: number, units: Units): string {
  const value = formatNumber(toTemperature(tempC, units));
  return formatQuantity({ value, unit: getTemperatureUnit(units) });
}

export function getPrecipitationUnit(units: Units): string {
  return units === "km" ? "mm" : "in";
}

export function toPrecipitation(precipMm: number, units: Units): number {
  return units === "km" ? precipMm : precipMm / MILLIMETRES_PER_INCH;
}

export function formatPrecipitation(precipMm: number, units: Units): string {
  const value = formatNumber(toPrecipitation(precipMm, units), units === "km" ? 1 : 2);
  return formatQuantity({ value, unit: getPrecipitationUnit(units) });
}

export function getVolumeUnit(units: Units): string {
  return units === "km" ? "ml" : "fl oz";
}

export function toVolume(volumeMl: number, units: Units): number {
  return units === "km" ? volumeMl : volumeMl / MILLILITRES_PER_FLUID_OUNCE;
}

export function fromVolume(volume: number, units: Units): number {
  return units === "km" ? volume : volume * MILLILITRES_PER_FLUID_OUNCE;
}

export function formatVolume(volumeMl: number, units: Units): string {
  return formatQuantity({
    value: formatNumber(toVolume(volumeMl, units), 1),
    unit: getVolumeUnit(units),
  });
}
