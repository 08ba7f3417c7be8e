import { readdirSync, writeFileSync } from "node:fs";
import path from "node:path";

import type { Page } from "@playwright/test";

import { waitForStableRendering } from "./rendering";

const OUTPUT_DIRECTORY = path.resolve(__dirname, "../../screenshots");
const SHEET_SUFFIX = ".sheet.png";
const SHEET_GAP_PX = 12;

const SMALL = { width: 360, height: 640 };
const LARGE = { width: 430, height: 932 };

const VARIANTS = [
  { name: "light-large", viewport: LARGE, colorScheme: "light", textScale: 1 },
  { name: "dark-large", viewport: LARGE, colorScheme: "dark", textScale: 1 },
  { name: "dark-small", viewport: SMALL, colorScheme: "dark", textScale: 1 },
  { name: "light-small", viewport: SMALL, colorScheme: "light", textScale: 1 },
  { name: "large-text", viewport: SMALL, colorScheme: "light", textScale: 1.3 },
] as const;

async function setTextScale(page: Page, textScale: number): Promise<void> {
  await page.evaluate((scale) => window.spoorlinePhone!.setTextScale(scale), textScale);
}

/** Writes the variants' `pictures` side by side. */
async function writeSheet(page: Page, pictures: Buffer[], filePath: string): Promise<void> {
  const width = VARIANTS.reduce((sum, { viewport }) => sum + viewport.width + SHEET_GAP_PX, 0);
  const sheetPage = await page
    .context()
    .browser()!
    .newPage({
      viewport: { width, height: LARGE.height },
      deviceScaleFactor: 1,
      isMobile: false,
    });
  const images = pictures.map(
    (picture, index) =>
      `<img width="${VARIANTS[index].viewport.width}" src="data:image/png;base64,${picture.toString("base64")}">`,
  );
  const style = `margin:0;display:flex;align-items:start;gap:${SHEET_GAP_PX}px;background:#888`;
  await sheetPage.setContent(`<body style="${style}">${images.join("")}</body>`);
  await sheetPage.screenshot({ path: filePath });
  await sheetPage.close();
}

function writeContactSheet(): void {
  const figures = readdirSync(OUTPUT_DIRECTORY, { recursive: true, encoding: "utf8" })
    .filter((fileName) => fileName.endsWith(SHEET_SUFFIX))
    .sort()
    .map(
      (fileName) =>
        `<h2>${fileName.replace(SHEET_SUFFIX, "")}</h2><img src="${encodeURI(fileName)}" loading="lazy">`,
    );
  const style = "body{margin:24px;font:12px system-ui}img{max-width:100%}";
  writeFileSync(
    path.join(OUTPUT_DIRECTORY, "index.html"),
    `<!doctype html><title>Spoorline screens</title><style>${style}</style>${figures.join("\n")}`,
  );
}

/** Pictures the current screen in every variant, and adds it to screenshots/index.html. */
export async function writeScreenshots(page: Page, area: string, name: string): Promise<void> {
  const basePath = path.join(OUTPUT_DIRECTORY, area, name);
  const originalViewport = page.viewportSize()!;
  const pictures: Buffer[] = [];
  for (const variant of VARIANTS) {
    await page.setViewportSize(variant.viewport);
    await page.emulateMedia({ colorScheme: variant.colorScheme });
    await setTextScale(page, variant.textScale);
    await waitForStableRendering(page);
    pictures.push(await page.screenshot({ path: `${basePath}.${variant.name}.png` }));
  }
  await setTextScale(page, 1);
  await page.setViewportSize(originalViewport);

  await writeSheet(page, pictures, basePath + SHEET_SUFFIX);
  writeContactSheet();
}
