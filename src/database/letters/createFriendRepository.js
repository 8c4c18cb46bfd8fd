export function createFriendRepository(database) {
  return {
    listFriends: (accountId, status) =>
      database.query(
        `SELECT user_id AS userId, display_name AS displayName,
          theme_id AS themeId,
          (SELECT MAX(sent_at) FROM letters
            WHERE letters.account_id = friends.account_id
            AND correspondent_id = user_id AND state = 'received'
          ) AS lastWroteAt
        FROM friends WHERE account_id = ? AND status = ? ORDER BY position`,
        [accountId, status],
      ),

    replaceFriends: (accountId, friends) =>
      database.commit([
        ['DELETE FROM friends WHERE account_id = ?', [accountId]],
        ...friends.map(({ userId, displayName, themeId, status }, position) => [
          `INSERT INTO friends
            (account_id, user_id, display_name, theme_id, status, position)
            VALUES (?, ?, ?, ?, ?, ?)`,
          [accountId, userId, displayName, themeId, status, position],
        ]),
      ]),

    deleteFriends: accountId =>
      database.commit([
        ['DELETE FROM friends WHERE account_id = ?', [accountId]],
      ]),
  };
}
