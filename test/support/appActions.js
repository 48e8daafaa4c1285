// Tests find controls by role and name. A role query skips screens and sheets
// that are leaving, and the DOM order of a recycling list is not its row order.

/** `scope` is a page or a locator. A string `name` must match in full. */
export function getButton(scope, name) {
  return scope.getByRole('button', { name, exact: true });
}

export function tapButton(scope, name) {
  return getButton(scope, name).tap();
}

/** Finds a grid cell, which is a checkbox in selection mode. */
export function getCell(page, name) {
  return page.getByTestId('photo-cell').and(page.getByLabel(name));
}

export function scrollGrid(page, offsetY) {
  return page.getByTestId('photo-grid').evaluate((grid, y) => {
    grid.scrollTop = y;
  }, offsetY);
}

function getSheet(page) {
  return page.locator('[aria-modal=true]');
}

/** Returns once the sheet's exit animation has ended. */
export async function closeSheet(page) {
  await tapButton(getSheet(page), 'Close');
  await getSheet(page).waitFor({ state: 'detached' });
}

export async function confirmDialog(page, buttonName) {
  await tapButton(page.getByRole('alertdialog'), buttonName);
  await page.getByTestId('confirm-dialog').waitFor({ state: 'detached' });
}

/** Returns once the Viewer shows the item whose cell matches `name`. */
export async function openViewer({ page, waitUntilIdle }, name) {
  await getCell(page, name).tap();
  await page.getByRole('slider').waitFor();
  await waitUntilIdle();
}

export function waitUntilViewerClosed(page) {
  // The counter becomes aria-hidden when the exit transition starts.
  return page
    .getByRole('slider', { includeHidden: true })
    .waitFor({ state: 'detached' });
}

export async function closeViewer(page) {
  await tapButton(page, 'Close');
  await waitUntilViewerClosed(page);
}

/** Returns once the progress sheet, which has its own Close button, has left. */
export async function saveOriginal(page) {
  await tapButton(page, 'Save original');
  await page.getByText('1 photo saved to this device').first().waitFor();
  await getSheet(page).waitFor({ state: 'detached' });
}

export async function connectToServer(page, address) {
  await page.getByRole('textbox', { name: 'Server address' }).fill(address);
  await tapButton(page, 'Connect');
}

/** `cityName` is a city of Portugal that names its district too. */
export async function addStop(page, cityName) {
  await tapButton(page, 'Add stop');
  await page.getByRole('textbox', { name: 'Search places' }).fill(cityName);
  await tapButton(page, new RegExp(`^${cityName} ${cityName}, Portugal`));
  await getSheet(page).waitFor({ state: 'detached' });
}

export async function signOut({ page, openTab }) {
  await openTab('Settings');
  await tapButton(page, 'Sign out');
  await confirmDialog(page, 'Sign out');
  await page.getByRole('textbox', { name: 'Username' }).waitFor();
}
