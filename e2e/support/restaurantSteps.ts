export function getNotifications(page) {
  return page.getByRole('button', { name: /^Notification:/ });
}

/** Moves the location stand-in through the dev controls. */
export async function simulateVisit(page, destination, minuteCount) {
  await page.getByRole('button', { name: 'Dev controls' }).click();
  await page.getByRole('radio', { name: destination, exact: true }).click();
  await page.getByRole('button', { name: `Stay ${minuteCount} minutes` }).click();
  await page.getByText(`Arrived at ${destination}`).waitFor();
  await page.getByRole('button', { name: 'Close dev controls' }).click();
}

export async function openAlertSettings(page) {
  await page.getByRole('button', { name: 'Settings' }).click();
  await page.getByRole('button', { name: 'Restaurant alerts' }).click();
}

export async function openMenuFromAlert(page) {
  await simulateVisit(page, 'Chipotle', 4);
  await getNotifications(page).click();
}
