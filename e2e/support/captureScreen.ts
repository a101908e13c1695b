import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';

const ANIMATION_WAIT_MS = 700;
const LAYOUT_WAIT_MS = 350;

/** The last variant is the default one, in which the calling test continues. */
const VARIANTS = [
  { width: 390, height: 844, colorScheme: 'dark' },
  { width: 320, height: 640, colorScheme: 'dark' },
  { width: 320, height: 640, colorScheme: 'light' },
  { width: 390, height: 844, colorScheme: 'light' },
];

const ACCESSIBILITY_RULES = [
  'aria-command-name',
  'aria-input-field-name',
  'aria-progressbar-name',
  'aria-toggle-field-name',
  'button-name',
  'color-contrast',
  'image-alt',
  'label',
  'link-name',
  'role-img-alt',
];

async function listAccessibilityViolations(page) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .withRules(ACCESSIBILITY_RULES)
    .analyze();
  return violations.flatMap(({ nodes }) =>
    nodes.map((node) => `${node.failureSummary} ${node.html}`),
  );
}

/** Saves the current screen in both themes at both widths, and checks its labels and contrast. */
export async function captureScreen(page, name) {
  await page.waitForTimeout(ANIMATION_WAIT_MS);
  for (const { width, height, colorScheme } of VARIANTS) {
    await page.setViewportSize({ width, height });
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(LAYOUT_WAIT_MS);
    if (width === 390)
      expect.soft(await listAccessibilityViolations(page), `${name}, ${colorScheme}`).toEqual([]);
    await page.screenshot({
      path: `screenshots/${name}.${width}.${colorScheme}.png`,
      style: '[aria-label="Dev controls"], .__expo_fast_refresh { display: none !important }',
    });
  }
}
