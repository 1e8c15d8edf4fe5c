import path from "node:path";
import AxeBuilder from "@axe-core/playwright";
import { expect, type Page } from "@playwright/test";

const TAP_TARGET = 44;

function undersizedControls(page: Page) {
  return page.evaluate((least) => {
    const controls = "button, input, textarea, [role=button], [role=tab], [role=switch], [role=radio], [role=checkbox]";
    return [...document.querySelectorAll(controls)]
      .filter((control) => control.checkVisibility() && !control.closest("[aria-hidden=true]"))
      .map((control) => ({ control, box: control.getBoundingClientRect() }))
      .filter(({ box }) => Math.round(Math.min(box.width, box.height)) < least)
      .map(({ control, box }) => `${control.ariaLabel ?? control.textContent}: ${box.width} × ${box.height}`);
  }, TAP_TARGET);
}

/** No serious or critical axe finding, and no control under 44 points. */
export async function expectAccessible(page: Page) {
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  const findings = violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html.slice(0, 200)} ${node.failureSummary}`));
  expect(findings).toEqual([]);
  await expect.poll(() => undersizedControls(page)).toEqual([]);
}

/** With SHOTS set to a folder, saves the page there at each width. Otherwise it does nothing. */
export async function shoot(page: Page, name: string, widths = [390, 320]) {
  if (!process.env.SHOTS) {
    return;
  }
  const before = page.viewportSize();
  for (const width of widths) {
    await page.setViewportSize({ width, height: width <= 320 ? 640 : 844 });
    await page.evaluate(() => document.fonts.ready);
    // Lists measure their rows again over a few frames.
    await page.waitForTimeout(300);
    await page.screenshot({ path: path.join(process.env.SHOTS, `${name}-${width}.png`) });
  }
  await page.setViewportSize(before);
}
