import { expect, type Locator, type Page } from "@playwright/test";

export function getButton(page: Page, name: string): Locator {
  return page.getByRole("button", { name, exact: true }).filter({ visible: true });
}

export async function pressButton(page: Page, name: string): Promise<void> {
  await getButton(page, name).click();
}

/** Keeps the button `name` pressed until `result` is visible. */
export async function holdButton(page: Page, name: string, result: Locator): Promise<void> {
  await getButton(page, name).hover();
  await page.mouse.down();
  await expect(result).toBeVisible();
  await page.mouse.up();
}

export async function openTab(page: Page, name: string): Promise<void> {
  await page.getByRole("tab", { name }).click();
}

/** Drags horizontally between two fractions of `target`'s width. */
export async function dragAcross(page: Page, target: Locator, from: number, to: number) {
  await target.hover();
  const { x, y, width, height } = (await target.boundingBox())!;
  await page.mouse.move(x + width * from, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width * to, y + height / 2, { steps: 8 });
  await page.mouse.up();
}

/** The number in a figure. "Walked" and "Time" are on the Overview; "Time" is in seconds. */
export async function readFigure(page: Page, label: string) {
  const figure = page.getByRole("group", { name: new RegExp(`^${label}: `) });
  const text = (await figure.getAttribute("aria-label"))!.slice(label.length + 2);
  return text
    .replaceAll(",", "")
    .split(":")
    .reduce((total, part) => total * 60 + parseFloat(part), 0);
}
