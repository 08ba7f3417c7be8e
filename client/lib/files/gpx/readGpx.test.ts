import { CancelledError } from "@/lib/files/errors";
import { createMemoryFile, readGpxText } from "../../../../dev/fixtures/gpx";
import { readGpx } from "./readGpx";

const POINT =
  '<trkpt lat="60.85" lon="11.62"><ele>210.5</ele><time>2026-05-31T14:05:00Z</time></trkpt>';
const TIME = Date.UTC(2026, 4, 31, 14, 5);

const wrapInGpx = (content: string) =>
  `<?xml version="1.0"?>\n<gpx version="1.1">\n${content}\n</gpx>\n`;
const wrapInTrack = (points: string) =>
  wrapInGpx(`<trk><name>Øvre ås</name>\n<trkseg>${points}</trkseg></trk>`);
const withTime = (time: string) => wrapInTrack(POINT.replace("2026-05-31T14:05:00Z", time));

const CLEAN_FILE = wrapInTrack(POINT);

describe("content", () => {
  test("reads a track's name and points", async () => {
    expect((await readGpxText(CLEAN_FILE)).lines).toEqual([
      {
        isRoute: false,
        name: "Øvre ås",
        points: [{ lat: 60.85, lon: 11.62, alt: 210.5, t: TIME }],
      },
    ]);
  });

  test("joins a track's segments", async () => {
    const { lines } = await readGpxText(wrapInTrack(`${POINT}</trkseg><trkseg/><trkseg>${POINT}`));
    expect(lines.map((line) => line.points.length)).toEqual([2]);
  });

  test("lists tracks before routes and omits empty ones", async () => {
    const text = wrapInGpx(
      `<rte><rtept lat="1" lon="2"/></rte><trk/><trk><trkseg>${POINT}</trkseg></trk>`,
    );
    expect((await readGpxText(text)).lines.map((line) => line.isRoute)).toEqual([false, true]);
  });

  test("ignores other apps' extensions, even with an undeclared prefix", async () => {
    const extension = "<extensions><app:time>12 s</app:time><app:fix/></extensions></trkpt>";
    const text = wrapInTrack(POINT.replace("</trkpt>", extension));
    expect(await readGpxText(text)).toEqual(await readGpxText(CLEAN_FILE));
  });

  test("reads a character that spans two chunks", async () => {
    const name = "ø🐕".repeat(30_000);
    const { lines } = await readGpxText(CLEAN_FILE.replace("Øvre ås", name));
    expect(lines[0].name).toBe(name);
  });

  test.each([
    ["a byte order mark", `\uFEFF${CLEAN_FILE}`],
    ["CRLF line ends", CLEAN_FILE.replaceAll("\n", "\r\n")],
    ["blank lines before the declaration", `\n \n${CLEAN_FILE}`],
    ["prefixed elements", CLEAN_FILE.replace(/<(\/?)(?=\w)/g, "<$1g:")],
    ["CDATA", CLEAN_FILE.replace("Øvre ås", "<![CDATA[Øvre]]> &#229;s")],
    ["decimal commas", wrapInTrack(POINT.replaceAll(".", ","))],
    ["a DOCTYPE without entities", CLEAN_FILE.replace("<gpx", "<!DOCTYPE gpx><gpx")],
  ])("gives the same result with %s", async (_, text) => {
    expect(await readGpxText(text)).toEqual(await readGpxText(CLEAN_FILE));
  });
});

describe("times", () => {
  test.each([
    "2026-05-31T14:05:00.000Z",
    "2026-05-31T14:05:00,0000000Z",
    "2026-05-31T16:05:00+02:00",
    "2026-05-31T10:35:00-0330",
    "2026-05-31 16:05:00 +02",
    "2026-05-31T14:05:00",
    "2026-05-31 14:05:00 UTC",
    "2026-05-31t14:05z",
    "20260531T140500Z",
    "\n  2026-05-31T14:05:00Z\n",
  ])("reads %j", async (time) => {
    expect((await readGpxText(withTime(time))).lines[0].points[0].t).toBe(TIME);
  });

  test.each(["", "1970-01-01T00:00:00Z", "1901-12-13T20:45:52Z", "9999-12-31T23:59:59Z"])(
    "reads %j as no time",
    async (time) => {
      expect((await readGpxText(withTime(time))).lines[0].points[0].t).toBeUndefined();
    },
  );

  test.each(["01/02/2026 14:05", "2026-02-30T14:05:00Z", "2026-05-31 14:05:00 CEST"])(
    "refuses %j and names its line",
    async (time) => {
      await expect(readGpxText(withTime(time))).rejects.toThrow(
        `Line 4 of the file has the time “${time}”`,
      );
    },
  );
});

describe("refusals", () => {
  test.each([
    ["an empty file", "", "is empty"],
    ["white space", " \r\n", "is empty"],
    ["a truncated file", CLEAN_FILE.slice(0, -40), "cut off"],
    ["mismatched tags", CLEAN_FILE.replace("</name>", "</desc>"), "damaged at line 3"],
    ["plain text", "lat,lon\n60.85,11.62\n", "isn't a GPX file"],
    ["other XML", "<kml><Document/></kml>", "isn't a GPX file"],
    ["entity definitions", '<!DOCTYPE gpx [<!ENTITY a "b">]><gpx>&a;</gpx>', "XML entities"],
    ["latitude 91", wrapInTrack('<trkpt lat="91" lon="0"/>'), "latitude “91”"],
    ["an empty longitude", wrapInTrack('<trkpt lat="60" lon=""/>'), "longitude “”"],
    ["a missing longitude", wrapInTrack('<trkpt lat="60"/>'), "no longitude"],
    ["deep nesting", wrapInGpx("<a>".repeat(100)), "levels of nesting"],
    ["too many tracks", wrapInGpx("<trk/>".repeat(2001)), "tracks"],
  ])("names the cause for %s", async (_, text, cause) => {
    await expect(readGpxText(text)).rejects.toThrow(cause);
  });

  test("names the encoding when the bytes are not UTF-8", async () => {
    await expect(readGpx(createMemoryFile(Buffer.from(CLEAN_FILE, "latin1")))).rejects.toThrow(
      "UTF-8",
    );
  });

  test("refuses a file over 20 MB without reading it", async () => {
    const file = { name: "", sizeBytes: 21 * 2 ** 20, read: jest.fn(), close: jest.fn() };
    await expect(readGpx(file)).rejects.toThrow("larger than 20 MB");
    expect(file.read).not.toHaveBeenCalled();
  });

  test("refuses an endless file that reports no size", async () => {
    const chunk = Buffer.alloc(2 ** 20, " ");
    const file = { name: "", sizeBytes: 0, read: () => chunk, close: jest.fn() };
    await expect(readGpx(file)).rejects.toThrow("larger than 20 MB");
  });
});

describe("long files", () => {
  const bytes = Buffer.from(wrapInTrack(POINT.repeat(3000)));

  test("reports progress after each 64 KB", async () => {
    const onProgress = jest.fn();
    await readGpx(createMemoryFile(bytes), { onProgress });
    const expectedFractions = [1, 2, 3, 4].map((count) => (count * 65_536) / bytes.length);
    expect(onProgress.mock.calls.flat()).toEqual([...expectedFractions, 1]);
  });

  test("stops and closes the file when a timer aborts the signal", async () => {
    const file = { ...createMemoryFile(bytes), close: jest.fn() };
    const controller = new AbortController();
    setTimeout(() => controller.abort(), 0);
    await expect(readGpx(file, { signal: controller.signal })).rejects.toThrow(CancelledError);
    expect(file.close).toHaveBeenCalled();
  });
});
