import type { Page } from "@playwright/test";

/** Resolves once fonts have loaded and the page has stopped changing, or is seen to animate. */
export async function waitForStableRendering(page: Page): Promise<void> {
  await page.evaluate(async () => {
    const requiredStableFrames = 5;
    const maxFrames = 60;
    await document.fonts.ready;

    let stableFrames = 0;
    const observer = new MutationObserver(() => (stableFrames = 0));
    observer.observe(document.body, { subtree: true, childList: true, attributes: true });
    for (let frame = 0; frame < maxFrames && stableFrames < requiredStableFrames; frame++) {
      await new Promise(requestAnimationFrame);
      const isInTransition = document
        .getAnimations()
        .some((animation) => animation instanceof CSSTransition);
      stableFrames = isInTransition ? 0 : stableFrames + 1;
    }
    observer.disconnect();
  });
}
