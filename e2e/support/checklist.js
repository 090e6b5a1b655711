const SWIPE_DISTANCE = 150;

const openChecklist = (page) => page.getByRole('button', { name: /^Open checklist/ }).click();

async function addChecklistItem(page, label, { shouldKeep = false } = {}) {
  await page.getByRole('button', { name: 'Add to Equipment' }).click();
  await page.getByRole('textbox', { name: 'Item' }).fill(label);
  if (shouldKeep) {
    await page.getByRole('switch', { name: /^Keep for future tournaments/ }).click();
  }
  await page.getByRole('button', { name: 'Add item' }).click();
}

async function swipeLeft(page, item) {
  await item.hover();
  const { x, y, width, height } = await item.boundingBox();
  await page.mouse.down();
  await page.mouse.move(x + width / 2 - SWIPE_DISTANCE, y + height / 2, { steps: 10 });
  await page.mouse.up();
}

const swipeItem = (page, name) => swipeLeft(page, page.getByRole('checkbox', { name }));

module.exports = { addChecklistItem, openChecklist, swipeItem, swipeLeft };
