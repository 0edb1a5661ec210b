export default [
  // An encrypted store's rows are one ciphertext in the main database, so that a move between
  // the two commits in a single transaction.
  `CREATE TABLE vault (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    key_slot BLOB NOT NULL,
    encrypted_rows BLOB
  ) STRICT`,
  'CREATE TABLE layers (id TEXT PRIMARY KEY, encrypted_rows BLOB NOT NULL) STRICT',
  // Every installation has a salt, so its presence does not show that a layer was ever opened.
  'CREATE TABLE layer_salt (salt BLOB NOT NULL) STRICT',
  'INSERT INTO layer_salt VALUES (randomblob(16))',
  // Files that a move has begun to write, and to which no committed row refers yet.
  'CREATE TABLE uncommitted_media (path TEXT PRIMARY KEY) STRICT',
];
