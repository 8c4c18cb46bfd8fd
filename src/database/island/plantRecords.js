export const toPlantPayload = row => ({
  speciesId: row.species_id,
  slot: row.slot,
  plantedAt: row.planted_at,
});

/** The statement that stores a plant from the server. */
export const buildSaveReceivedPlant = ({
  id,
  payload,
  updatedAt,
  deletedAt = null,
  baseVersion,
}) => [
  `INSERT OR REPLACE INTO plants
    (id, species_id, slot, planted_at, updated_at, deleted_at, sync_state, base_version)
    VALUES (?, ?, ?, ?, ?, ?, 'synced', ?)`,
  [
    id,
    payload.speciesId,
    payload.slot,
    payload.plantedAt,
    updatedAt,
    deletedAt,
    baseVersion,
  ],
];
