// A friend's current name and theme win over those stored with the letter.
const SELECT_LETTERS = `
  SELECT letters.account_id AS accountId, id, state, body,
    correspondent_id AS userId,
    COALESCE(display_name, correspondent_name) AS displayName,
    COALESCE(theme_id, correspondent_theme_id) AS themeId,
    status AS friendStatus,
    postcard_id AS postcardId, postcard_state AS postcardState,
    sent_at AS sentAt, read_at AS readAt, error_code AS errorCode
  FROM letters LEFT JOIN friends
    ON friends.account_id = letters.account_id AND user_id = correspondent_id
  WHERE letters.account_id = ?`;

const NEWEST_FIRST = 'ORDER BY sent_at DESC, id DESC';
const IS_UNREAD = "state = 'received' AND read_at IS NULL";

const toLetter = ({ userId, displayName, themeId, ...letter }) => ({
  ...letter,
  correspondent: userId === null ? null : { userId, displayName, themeId },
  isUnread: letter.state === 'received' && letter.readAt === null,
});

export function createLetterQueries(database) {
  async function selectLetters(accountId, clauses, parameters = []) {
    const sql = `${SELECT_LETTERS} AND ${clauses}`;
    const rows = await database.query(sql, [accountId, ...parameters]);
    return rows.map(toLetter);
  }

  const selectFirst = async (...query) =>
    (await selectLetters(...query))[0] ?? null;

  return {
    getLetter: (accountId, id) => selectFirst(accountId, 'id = ?', [id]),

    /** `cursor` is the `{ sentAt, id }` of the previous page's last letter. */
    listPage: (accountId, { state, cursor, limit }) =>
      selectLetters(
        accountId,
        `state = ? AND (sent_at, id) < (CAST(? AS INTEGER), ?)
          ${NEWEST_FIRST} LIMIT CAST(? AS INTEGER)`,
        [
          state,
          cursor?.sentAt ?? Number.MAX_SAFE_INTEGER,
          cursor?.id ?? '',
          limit,
        ],
      ),

    listUnsent: accountId =>
      selectLetters(
        accountId,
        `state IN ('draft', 'waiting', 'rejected') ${NEWEST_FIRST}`,
      ),

    getOldestWaiting: accountId =>
      selectFirst(
        accountId,
        "state = 'waiting' ORDER BY sent_at, letters.rowid LIMIT 1",
      ),

    listUnread: accountId => selectLetters(accountId, IS_UNREAD),
    listPendingReads: accountId =>
      selectLetters(accountId, 'is_read_pending = 1'),

    getNextRemotePostcard: accountId =>
      selectFirst(
        accountId,
        `postcard_state = 'remote' ${NEWEST_FIRST} LIMIT 1`,
      ),

    async countUnread(accountId) {
      const [{ letterCount }] = await database.query(
        `SELECT COUNT(*) AS letterCount FROM letters
          WHERE account_id = ? AND ${IS_UNREAD}`,
        [accountId],
      );
      return letterCount;
    },

    async hasLetters(accountId) {
      const sql = 'SELECT 1 FROM letters WHERE account_id = ? LIMIT 1';
      return (await database.query(sql, [accountId])).length > 0;
    },

    async getCursor(accountId) {
      const [row] = await database.query(
        'SELECT cursor FROM letter_cursors WHERE account_id = ?',
        [accountId],
      );
      return row?.cursor ?? null;
    },
  };
}
