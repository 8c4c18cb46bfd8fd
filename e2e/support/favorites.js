export async function openFavorites(device) {
  await device.openTab('Journal');
  await device.page.getByRole('button', { name: 'Open favourites' }).click();
}

/** Holds the handle of row `fromIndex` at `getTargetY(startY)`. */
export async function startDrag(page, fromIndex, getTargetY) {
  const box = await page
    .getByTestId('drag-handle')
    .nth(fromIndex)
    .boundingBox();
  const x = box.x + box.width / 2;
  const y = box.y + box.height / 2;
  await page.mouse.move(x, y);
  await page.mouse.down();
  await page.mouse.move(x, getTargetY(y), { steps: 8 });
}
