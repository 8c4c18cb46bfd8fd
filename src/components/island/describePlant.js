/** What a screen reader announces for a plant: its species and stage. */
export const describePlant = (t, { speciesId, stage }) =>
  t('garden.plantLabel', {
    name: t(`species.${speciesId}.name`),
    stage: t(`garden.stages.${stage}`),
  });
