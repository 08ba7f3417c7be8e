export function clamp(value: number, min: number, max: number): number {
  return Math.min(max, Math.max(min, value));
}

export function roundToDigits(value: number, fractionDigits = 0): number {
  return Number(value.toFixed(fractionDigits));
}
