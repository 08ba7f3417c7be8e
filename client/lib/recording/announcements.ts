import type { Units } from "@/lib/domain/records";
import { toShortDistance } from "@/lib/format/units";

const DIGIT_WORDS = ["one", "two", "three", "four", "five", "six", "seven", "eight", "nine"];

/** Returns the highest multiple of `intervalM` that is newly reached, or null if there is none. */
export function getDueAnnouncementM(
  distanceM: number,
  intervalM: number,
  announcedM: number,
): number | null {
  const reachedM = Math.floor(distanceM / intervalM) * intervalM;
  return reachedM > announcedM ? reachedM : null;
}

/** "three hundred metres". Other numbers stay digits, which the speech engine reads out. */
export function formatAnnouncement(distanceM: number, units: Units): string {
  const distance = Math.round(toShortDistance(distanceM, units));
  const hundredsWord: string | undefined = DIGIT_WORDS[distance / 100 - 1];
  const amount = hundredsWord ? `${hundredsWord} hundred` : distance;
  return `${amount} ${units === "km" ? "metres" : "yards"}`;
}
