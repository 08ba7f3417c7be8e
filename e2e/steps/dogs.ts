import { expect, type Locator, type Page } from "@playwright/test";

import type { Phone } from "../harness/phone";
import { openTab } from "./controls";

export function getDogCard(page: Page, name: string): Locator {
  return page.getByRole("button", { name }).filter({ hasText: "Walks" });
}

/** Starts on any tab and ends on the Dogs tab. */
export async function addDog(page: Page, name: string): Promise<void> {
  await openTab(page, "Dogs");
  await page.getByRole("button", { name: "Add a dog" }).click();
  await page.getByRole("textbox", { name: "Name" }).fill(name);
  await page.getByRole("button", { name: "Save" }).click();
  await expect(getDogCard(page, name)).toBeVisible();
}

/** Starts on any tab and ends on the dog's detail screen. */
export async function openDog(page: Page, name: string): Promise<void> {
  await openTab(page, "Dogs");
  await getDogCard(page, name).click();
  await expect(page.getByRole("heading", { name, exact: true })).toBeVisible();
}

/** Makes a drawn dog the image picker's choice. */
export async function prepareDogPhoto({ page, device }: Phone): Promise<void> {
  const dataUri = await page.evaluate(() => {
    const canvas = Object.assign(document.createElement("canvas"), { width: 640, height: 480 });
    const context = canvas.getContext("2d")!;
    const ellipses: [color: string, x: number, y: number, radiusX: number, radiusY: number][] = [
      ["#9DB88A", 320, 240, 640, 480],
      ["#8A4B22", 320, 480, 150, 160],
      ["#A85E2C", 320, 220, 105, 120],
      ["#5C3016", 205, 250, 45, 115],
      ["#5C3016", 435, 250, 45, 115],
      ["#C98B55", 320, 285, 58, 55],
      ["#1A1A1A", 320, 265, 24, 17],
      ["#1A1A1A", 280, 195, 10, 11],
      ["#1A1A1A", 360, 195, 10, 11],
    ];
    for (const [color, x, y, radiusX, radiusY] of ellipses) {
      context.fillStyle = color;
      context.beginPath();
      context.ellipse(x, y, radiusX, radiusY, 0, 0, 2 * Math.PI);
      context.fill();
    }
    return canvas.toDataURL("image/jpeg");
  });
  await device.setPhoto(new Uint8Array(Buffer.from(dataUri.split(",")[1], "base64")));
}
