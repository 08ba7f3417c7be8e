import { createRandom } from "../../../dev/fixtures/random";
import { createRoute, toCoordinate } from "../../../dev/fixtures/routes";
import { LiveLine, MAX_SETTLED_VERTICES, MAX_TAIL_VERTICES } from "./liveLine";
import { LiveProgress } from "./liveProgress";

describe("the live line", () => {
  it("stays bounded over 6 h of noisy fixes", () => {
    const line = new LiveLine();
    const random = createRandom(1);
    let maxVertexCount = 0;

    for (let second = 0; second < 6 * 3600; second++) {
      line.extend(toCoordinate([random.normal(4), second]), false);
      const { settled, tail } = line.polylines;
      maxVertexCount = Math.max(maxVertexCount, (settled[0]?.length ?? 0) + tail.length);
    }

    expect(maxVertexCount).toBeLessThanOrEqual(MAX_SETTLED_VERTICES + MAX_TAIL_VERTICES);
  });

  it("changes only its tail on a typical fix", () => {
    const line = new LiveLine();
    for (let step = 0; step < 30; step++) line.extend(toCoordinate([0, 3 * step]), false);
    const { settled } = line.polylines;

    line.extend(toCoordinate([0, 93]), false);

    expect(line.polylines.settled).toBe(settled);
  });

  it("draws a GPS gap apart from the recorded stretches", () => {
    const progress = new LiveProgress(null);

    progress.addFixes(
      createRoute([{ to: [0, 30] }, { to: [0, 70], isGap: true }, { to: [0, 90] }]),
    );

    expect(progress.getPolylines().gaps).toMatchObject([
      [{ lat: expect.closeTo(toCoordinate([0, 29]).lat, 4) }, toCoordinate([0, 70])],
    ]);
  });

  it("draws no scribble while standing", () => {
    const progress = new LiveProgress(null);

    progress.addFixes(createRoute([{ pauseS: 300 }], { noiseM: 3 }));

    expect(progress.getPolylines()).toMatchObject({ settled: [], tail: [expect.anything()] });
  });
});
