import * as fc from "fast-check";

import type { Fix } from "@/lib/domain/geometry";

import { createStray, type RouteStep } from "../../../dev/fixtures/routes";
import { startWalkFixture } from "../../../dev/recording/recorderFixture";

const STEPS: RouteStep[] = [
  ...createStray([0, 20], [-25, 40], [0, 60]),
  { pauseS: 8 },
  { to: [0, 90] },
  { to: [0, 120], isGap: true },
  { to: [80, 120] },
];

const batchPlans = fc.array(
  fc.record({
    size: fc.integer({ min: 1, max: 40 }),
    /** How many later batches overtake it. */
    delay: fc.oneof(fc.constant(0), fc.nat(5)),
    isRepeated: fc.boolean(),
    isKilledAfter: fc.boolean(),
  }),
  { minLength: 1, maxLength: 12 },
);

type BatchPlans = typeof batchPlans extends fc.Arbitrary<infer Value> ? Value : never;

function scheduleBatches(fixes: Fix[], plans: BatchPlans) {
  const remaining = [...fixes];
  const batches = plans.flatMap(({ size, delay, isRepeated, isKilledAfter }, index) => {
    const isLast = index === plans.length - 1;
    const batch = { fixes: remaining.splice(0, isLast ? Infinity : size), isKilledAfter };
    const deliveries = [{ ...batch, order: index + delay }];
    return isRepeated ? [...deliveries, { ...batch, order: index + delay + 2 }] : deliveries;
  });
  return batches.sort((left, right) => left.order - right.order);
}

async function recordWalk(seed: number, plans: BatchPlans | null) {
  const walk = await startWalkFixture();
  const fixes = walk.createFixes(STEPS, { noiseM: 3, seed });
  fixes[30] = { ...fixes[30], lat: fixes[30].lat + 0.001 };
  const batches = plans ? scheduleBatches(fixes, plans) : [{ fixes, isKilledAfter: false }];
  for (const batch of batches) {
    await walk.device.deliverFixes(batch.fixes);
    if (batch.isKilledAfter) walk.device.restart();
  }
  const storedFixes = await walk.listStoredFixes();
  await walk.recorder.open();
  await walk.recorder.stop();

  const { path, metrics } = (await walk.getWalk())!;
  const toSeq = (id: string) => walk.track.markers.find((marker) => marker.id === id)!.seq;
  const workedMarkerIds = metrics.workedMarkerIds.map(toSeq);
  const passedMarkerIds = metrics.passedMarkerIds.map(toSeq);
  return { fixes, storedFixes, path, metrics: { ...metrics, workedMarkerIds, passedMarkerIds } };
}

it("loses no fix and changes no metric across kills and split, late and repeated batches", async () => {
  await fc.assert(
    fc.asyncProperty(fc.nat(), batchPlans, async (seed, plans) => {
      const expected = await recordWalk(seed, null);
      const actual = await recordWalk(seed, plans);

      expect(actual.storedFixes).toEqual(actual.fixes);
      expect(actual.path).toEqual(expected.path);
      expect(actual.metrics).toEqual(expected.metrics);
    }),
    { seed: 3, numRuns: 20 },
  );
}, 60_000);

it("ends automatically at the same fix wherever the app is killed", async () => {
  async function getWalkEnd(plans: BatchPlans) {
    const walk = await startWalkFixture({ autoEnd: true });
    const fixes = walk.createFixes([{ to: [0, 120] }, { to: [120, 120] }], { noiseM: 1 });
    const orderedPlans = plans.map((plan) => ({ ...plan, delay: 0 }));
    for (const batch of scheduleBatches(fixes, orderedPlans)) {
      await walk.device.deliverFixes(batch.fixes);
      if (batch.isKilledAfter) walk.device.restart();
    }
    return (await walk.getWalk())!.end;
  }
  const expected = await getWalkEnd([
    { size: 1, delay: 0, isRepeated: false, isKilledAfter: false },
  ]);

  await fc.assert(
    fc.asyncProperty(batchPlans, async (plans) => {
      expect(await getWalkEnd(plans)).toBe(expected);
    }),
    { seed: 3, numRuns: 15 },
  );
}, 60_000);
