/** Stores a session of `durationMin` that starts now, and lets that time pass. */
export const addFocus = (app, durationMin) =>
  app.run(async ({ platform, services }, focusedSec) => {
    await services.focus.saveSession({
      startedAt: platform.clock.now(),
      focusedSec,
    });
    platform.clock.advance(focusedSec * 1000);
  }, durationMin * 60);

/** `speciesIdsBySlot` maps slot indexes to species IDs. */
export const plantSeeds = (app, speciesIdsBySlot) =>
  app.run(async ({ services }, entries) => {
    for (const [slot, speciesId] of entries) {
      await services.garden.plantSeed({ speciesId, slot: Number(slot) });
    }
  }, Object.entries(speciesIdsBySlot));

/** Fills every slot with a different species at stage 0. It turns Pro on. */
export async function plantAllSpecies(app) {
  await app.setPro(true);
  await addFocus(app, 540);
  await plantSeeds(app, [
    'lemon-tree',
    'bird-of-paradise',
    'snow-pine',
    'coconut-palm',
    'moonflower',
    'agave',
    'sunflower',
    'hibiscus',
    'lavender',
    'red-maple',
    'cherry-blossom',
    'monstera',
  ]);
}

/** Presses the mouse on `source` and moves it over `target`, without a release. */
export async function dragOver(page, source, target) {
  const { x, y, width, height } = await target.boundingBox();
  await source.hover();
  await page.mouse.down();
  await page.mouse.move(x + width / 2 + 12, y + height / 2 + 12, { steps: 12 });
}
