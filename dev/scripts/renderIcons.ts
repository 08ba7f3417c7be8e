/** Renders the app's icons and splash image from assets/brand-mark.svg. */
import { readFileSync } from "node:fs";

import { chromium } from "@playwright/test";

import { BRAND } from "@/constants/theme";

import { findChromium } from "./chromium";

/** Height contours around a hill in the lower right corner. */
const CONTOURS =
  "repeating-radial-gradient(ellipse 120% 95% at 104% 100%, #0000 0 9.2%, #D4AF3717 9.3% 9.9%, #0000 10%)";
const ICON_BACKGROUND = `${CONTOURS}, linear-gradient(160deg, #26513A, ${BRAND.green} 55%, #122A1C)`;

const ICONS = [
  { name: "icon", sizePx: 1024, markPct: 66, color: BRAND.gold, background: ICON_BACKGROUND },
  // Android's masks keep a central circle of 61%, and its splash screen one of two thirds.
  { name: "adaptive-icon", sizePx: 1024, markPct: 48, color: BRAND.gold, background: "none" },
  { name: "splash-icon", sizePx: 1024, markPct: 70, color: BRAND.gold, background: "none" },
  { name: "notification-icon", sizePx: 96, markPct: 96, color: "white", background: "none" },
];

async function renderIcons(): Promise<void> {
  const mark = readFileSync("assets/brand-mark.svg", "utf8");
  const browser = await chromium.launch({ executablePath: findChromium() });
  const page = await browser.newPage();
  for (const { name, sizePx, markPct, color, background } of ICONS) {
    await page.setViewportSize({ width: sizePx, height: sizePx });
    await page.setContent(
      `<style>
        body { display: grid; place-items: center; height: 100vh; margin: 0; background: ${background} }
        svg { width: ${markPct}%; color: ${color} }
      </style>${mark}`,
    );
    await page.screenshot({ path: `assets/${name}.png`, omitBackground: background === "none" });
  }
  await browser.close();
}

void renderIcons();
