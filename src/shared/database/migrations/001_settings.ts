export default [
  'CREATE TABLE settings (key TEXT PRIMARY KEY, value_json TEXT NOT NULL) STRICT',
  'CREATE TABLE obsolete_media (path TEXT NOT NULL) STRICT',
];
