import { expect, type Page } from "@playwright/test";

import type { Dog, MarkerKind, TrackType } from "@/lib/domain/records";
import { MS_PER_HOUR } from "@/lib/domain/time";
import { MARKER_KIND_LABELS, TRACK_TYPE_LABELS } from "@/lib/format/labels";

import { buildDog, buildTrack } from "../../dev/fixtures/records";
import { createRoute, type Offset, type RouteStep } from "../../dev/fixtures/routes";
import type { OpenPhone, Phone, PhoneOptions } from "../harness/phone";
import { getButton, holdButton, pressButton } from "./controls";
import { openTrack } from "./tracks";

/** A straight stretch, with the marker that is placed at its end. */
export interface LayLeg {
  to: Offset;
  marker?: MarkerKind;
}

interface LayOptions {
  name?: string;
  type?: TrackType;
  legs?: LayLeg[];
  isHidden?: boolean;
}

interface WalkOptions {
  /** Not needed when the account has one dog. */
  dogName?: string;
  isVoiceOn?: boolean;
  autoEnd?: boolean;
}

/** The route and markers of `buildTrack()`: 120 m north, then 80 m east. */
const DEFAULT_LEGS: LayLeg[] = [
  { to: [0, 60], marker: "blood" },
  { to: [0, 120], marker: "corner" },
  { to: [80, 120], marker: "wound" },
];

/** From the Tracks tab to the lay setup. */
export async function openLaySetup(page: Page): Promise<void> {
  await getButton(page, "Lay a trail").first().click();
  await expect(getButton(page, "Start laying")).toBeVisible();
}

/** From the lay setup to the live screen, with location updates running. */
export async function startLaying({ page, device }: Phone): Promise<void> {
  await pressButton(page, "Start laying");
  await expect(getButton(page, "Finish")).toBeVisible();
  await expect.poll(async () => (await device.getState()).isKeepingAwake).toBe(true);
}

export async function layLegs(
  { page, device }: Phone,
  legs = DEFAULT_LEGS,
  start: Offset = [0, 0],
): Promise<void> {
  let from = start;
  for (const { to, marker } of legs) {
    await device.followRoute(createRoute([{ to }], { from }));
    if (marker) await getButton(page, MARKER_KIND_LABELS[marker]).click();
    from = to;
  }
}

/** Lays and saves a trail. Starts on the Tracks tab and ends on Track detail. */
export async function layTrail(phone: Phone, options: LayOptions = {}): Promise<void> {
  const { page } = phone;
  await openLaySetup(page);
  if (options.name) await page.getByLabel("Trail name").fill(options.name);
  if (options.type)
    await page.getByRole("radio", { name: TRACK_TYPE_LABELS[options.type] }).click();
  await startLaying(phone);
  await layLegs(phone, options.legs);
  await pressButton(page, "Finish");
  if (options.isHidden) await page.getByRole("switch", { name: "Hide the trail" }).click();
  await pressButton(page, "Save trail");
  await expect(getButton(page, "Start walk")).toBeVisible();
}

/** From Track detail to the live walk, with the phone on the dog. The account must have a dog. */
export async function startWalk({ page, device }: Phone, options: WalkOptions = {}): Promise<void> {
  await pressButton(page, "Start walk");
  if (options.dogName) await page.getByRole("radio", { name: options.dogName }).click();
  await page.getByRole("radio", { name: "Phone is with the dog" }).click();
  await page.getByRole("radio", { name: "No, same scent" }).click();
  await page.getByRole("switch", { name: "Speak the distance" }).setChecked(!!options.isVoiceOn);
  await page.getByRole("switch", { name: "End automatically" }).setChecked(!!options.autoEnd);
  await pressButton(page, "Start");
  await expect(getButton(page, "Hold to stop")).toBeVisible();
  await expect
    .poll(async () => {
      const { isBackgroundUpdating, isKeepingAwake } = await device.getState();
      return isBackgroundUpdating || isKeepingAwake;
    })
    .toBe(true);
}

/** From the live walk to its result. */
export async function stopWalk(page: Page): Promise<void> {
  await holdButton(page, "Hold to stop", page.getByRole("tablist", { name: "Result sections" }));
}

/** Walks `steps`, by default the default trail. Starts on Track detail and ends on the result. */
export async function walkTrail(
  phone: Phone,
  { steps = DEFAULT_LEGS, ...options }: WalkOptions & { steps?: RouteStep[] } = {},
): Promise<void> {
  await startWalk(phone, options);
  await phone.device.followRoute(createRoute(steps));
  await stopWalk(phone.page);
}

/** Opens a phone on the detail of a 200 m trail that was laid 20 hours ago, with one dog. */
export async function openPhoneAtTrack(
  openPhone: OpenPhone,
  trackFields: Parameters<typeof buildTrack>[0] = {},
  { dogs = [buildDog()], ...options }: PhoneOptions & { dogs?: Dog[] } = {},
): Promise<Phone> {
  const track = buildTrack({ laidStart: Date.now() - 20 * MS_PER_HOUR, ...trackFields });
  const phone = await openPhone({ ...options, records: { dogs, tracks: [track] } });
  await openTrack(phone.page, track.name);
  return phone;
}
