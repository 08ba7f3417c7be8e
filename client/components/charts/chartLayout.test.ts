import { type ChartAxes, layOutChart } from "./chartLayout";
import type { ChartPoint } from "./types";

const POINTS = [
  { x: 0, y: 3 },
  { x: 437, y: 37 },
];

function layOutPoints(points: ChartPoint[], axes: Partial<ChartAxes> = {}) {
  const size = { width: 320, height: 160 };
  return layOutChart(points, { formatXTick: String, formatYTick: String, ...axes }, size);
}

test("ticks are round numbers", () => {
  const { xTicks, yTicks } = layOutPoints(POINTS);
  expect(xTicks.map((tick) => tick.label)).toEqual(["0", "100", "200", "300", "400"]);
  expect(yTicks.map((tick) => tick.label)).toEqual(["0", "10", "20", "30", "40"]);
});

test("yDomain is extended to the points and never clips them", () => {
  expect(layOutPoints(POINTS, { yDomain: [-20, 20] }).y.domain()).toEqual([-20, 40]);
});

test("a single point lies in the middle of the plot", () => {
  const { x, y, plot } = layOutPoints([{ x: 5, y: 5 }]);
  expect([x(5), y(5)]).toEqual([(plot.left + plot.right) / 2, (plot.top + plot.bottom) / 2]);
});

test("a marker that would cover the previous one is left out", () => {
  const markers = [100, 105, 300].map((x, index) => ({ x, label: String(index + 1) }));
  const { markerTicks } = layOutPoints(POINTS, { markers });
  expect(markerTicks.map((tick) => tick.label)).toEqual(["1", "3"]);
});

test("wide labels thin the x ticks evenly", () => {
  const { xTicks } = layOutPoints(POINTS, { formatXTick: (x) => `${x} metres` });
  expect(xTicks.map((tick) => parseInt(tick.label))).toEqual([0, 200, 400]);
});
