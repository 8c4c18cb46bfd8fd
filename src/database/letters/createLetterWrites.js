const INSERT_LETTER = `
  INSERT INTO letters (account_id, id, state, correspondent_id,
    correspondent_name, correspondent_theme_id, body, postcard_id,
    postcard_state, sent_at, read_at)
  VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)
  ON CONFLICT (account_id, id) DO UPDATE SET
    state = excluded.state,
    correspondent_id = excluded.correspondent_id,
    correspondent_name = excluded.correspondent_name,
    correspondent_theme_id = excluded.correspondent_theme_id,
    body = excluded.body,
    postcard_id = excluded.postcard_id,
    postcard_state = CASE WHEN postcard_id IS excluded.postcard_id
      THEN postcard_state ELSE excluded.postcard_state END,
    sent_at = excluded.sent_at,
    read_at = COALESCE(read_at, excluded.read_at),
    error_code = NULL`;

const IS_EDITABLE = "state IN ('draft', 'rejected')";
const BY_KEY = 'account_id = ? AND id = ?';

const toParameters = (letter, postcardState) => [
  letter.accountId,
  letter.id,
  letter.state,
  letter.correspondent?.userId ?? null,
  letter.correspondent?.displayName ?? null,
  letter.correspondent?.themeId ?? null,
  letter.body,
  letter.postcardId,
  letter.postcardId === null ? null : postcardState,
  letter.sentAt,
  letter.readAt ?? null,
];

/** @param {import('../../api/schema').components['schemas']['Letter']} letter */
function buildSaveServerLetter(accountId, letter) {
  const isSent = letter.direction === 'sent';
  const userId = isSent ? letter.toUserId : letter.fromUserId;
  const localLetter = {
    ...letter,
    accountId,
    state: letter.direction,
    correspondent: { ...letter.correspondent, userId },
  };
  return [INSERT_LETTER, toParameters(localLetter, 'remote')];
}

export function createLetterWrites(database) {
  const runWrite = (...statements) => database.commit(statements);

  const updateLetter = ({ accountId, id }, assignments, values = []) =>
    runWrite([
      `UPDATE letters SET ${assignments} WHERE ${BY_KEY}`,
      [...values, accountId, id],
    ]);

  return {
    /** Leaves a waiting or sent letter alone, so a late autosave cannot undo Send. */
    saveUnsent: letter =>
      runWrite([
        `${INSERT_LETTER} WHERE ${IS_EDITABLE}`,
        toParameters(letter, 'local'),
      ]),

    deleteUnsent: ({ accountId, id }) =>
      runWrite([
        `DELETE FROM letters WHERE ${BY_KEY} AND ${IS_EDITABLE}`,
        [accountId, id],
      ]),

    saveSent: (accountId, letter) =>
      runWrite(buildSaveServerLetter(accountId, letter)),

    /** A page and its cursor commit together. */
    savePage: (accountId, { letters, cursor }) =>
      runWrite(
        ...letters.map(letter => buildSaveServerLetter(accountId, letter)),
        [
          'INSERT OR REPLACE INTO letter_cursors (account_id, cursor) VALUES (?, ?)',
          [accountId, cursor],
        ],
      ),

    markRejected: (letter, errorCode) =>
      updateLetter(letter, "state = 'rejected', error_code = ?", [errorCode]),
    markRead: (letter, readAt) =>
      updateLetter(letter, 'read_at = ?, is_read_pending = 1', [readAt]),
    clearPendingRead: letter => updateLetter(letter, 'is_read_pending = 0'),
    setPostcardState: (letter, postcardState) =>
      updateLetter(letter, 'postcard_state = ?', [postcardState]),

    /** Keeps only the writing that the server does not have. */
    deleteServerLetters: accountId =>
      runWrite(
        [
          "DELETE FROM letters WHERE account_id = ? AND state IN ('sent', 'received')",
          [accountId],
        ],
        ['DELETE FROM letter_cursors WHERE account_id = ?', [accountId]],
      ),
  };
}
