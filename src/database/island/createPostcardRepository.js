const SELECT_POSTCARDS =
  'SELECT id, caption, width, height, created_at AS createdAt FROM postcards';

export function createPostcardRepository(database) {
  const runWrite = (sql, parameters) => database.commit([[sql, parameters]]);

  return {
    listPostcards: () =>
      database.query(
        `${SELECT_POSTCARDS} ORDER BY created_at DESC, rowid DESC`,
      ),

    async getPostcard(id) {
      const [postcard] = await database.query(
        `${SELECT_POSTCARDS} WHERE id = ?`,
        [id],
      );
      return postcard ?? null;
    },

    insertPostcard: ({ id, caption, width, height, createdAt }) =>
      runWrite(
        `INSERT INTO postcards (id, caption, width, height, created_at)
          VALUES (?, ?, ?, ?, ?)`,
        [id, caption, width, height, createdAt],
      ),

    deletePostcard: id => runWrite('DELETE FROM postcards WHERE id = ?', [id]),
  };
}
