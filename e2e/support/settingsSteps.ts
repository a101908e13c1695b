import { getTimeDaysAgo } from './members';
import { pressButton } from './onboardingSteps';

export async function openSettingsLink(page, title) {
  await page.getByRole('button', { name: new RegExp(`^${title}`) }).click();
}

export async function chooseImportFile(page, lines) {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, /^Choose (a|another) file/);
  await (
    await fileChooser
  ).setFiles({ name: 'history.csv', mimeType: 'text/csv', buffer: Buffer.from(lines.join('\n')) });
}

/** Returns CSV lines for a steady loss that ends near 80 kg yesterday. */
export function buildHistoryLines(dayCount) {
  const rows = Array.from({ length: dayCount }, (_, index) => {
    const daysAgo = dayCount - index;
    const weightKg = 80 + daysAgo * 0.06 + Math.sin(daysAgo ** 2) * 0.3;
    return `${getTimeDaysAgo(daysAgo).slice(0, 10)},${weightKg.toFixed(1)},2000`;
  });
  return ['Date,Weight (kg),Calories', ...rows];
}
