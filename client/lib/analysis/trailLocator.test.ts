import { analyzeFixes, analyzeRoute } from "../../../dev/fixtures/analyzeRoute";
import { buildTrack, DEFAULT_STEPS } from "../../../dev/fixtures/records";
import { createRoute } from "../../../dev/fixtures/routes";

function getMaxPositionErrorM({ samples }) {
  return Math.max(
    ...samples.map((sample) => Math.abs(sample.trailDistanceM - sample.walkDistanceM)),
  );
}

test("a walk stays on its own pass where the trail crosses itself", () => {
  const steps = [{ to: [0, 100] }, { to: [50, 100] }, { to: [50, 50] }, { to: [-50, 50] }];
  const fixes = createRoute(
    steps.map(({ to }) => ({ to: [to[0] + 3, to[1] + 3] })),
    { from: [3, 3] },
  );
  expect(getMaxPositionErrorM(analyzeFixes(buildTrack({ steps }), fixes))).toBeLessThan(8);
});

test("a walk continues onto the way back although the way out is nearer", () => {
  const track = buildTrack({ steps: [{ to: [0, 150] }, { to: [4, 150] }, { to: [4, 0] }] });
  const analysis = analyzeRoute(track, [{ to: [0, 150] }, { to: [0, 0] }]);
  expect(getMaxPositionErrorM(analysis)).toBeLessThan(15);
});

test("the start of a loop is not taken for its end", () => {
  const steps = [{ to: [0, 80] }, { to: [80, 80] }, { to: [80, 0] }, { to: [6, 0] }];
  const { samples } = analyzeFixes(buildTrack({ steps }), createRoute([], { from: [5, 0] }));
  expect(samples[0].trailDistanceM).toBeCloseTo(0, 0);
});

test("a shortcut moves the position to the part where the walk rejoins", () => {
  const { samples } = analyzeRoute(buildTrack(), [{ to: [60, 120] }]);
  expect(samples.at(-1).trailDistanceM).toBeCloseTo(180, 0);
});

test("straight on past a right turn is the trail's left side", () => {
  const { samples } = analyzeRoute(buildTrack({ steps: DEFAULT_STEPS }), [{ to: [0, 150] }]);
  expect(samples.at(-1).driftM).toBeCloseTo(-30, 0);
});
