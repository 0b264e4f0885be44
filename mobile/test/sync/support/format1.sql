-- A phone's database in format 1, with work waiting. Phones in the field hold
-- this shape, so it never changes. The test fills in $author, $location and $product.
PRAGMA user_version = 1;

CREATE TABLE settings (key TEXT PRIMARY KEY, value TEXT NOT NULL);

CREATE TABLE products (
  id TEXT PRIMARY KEY,
  line TEXT NOT NULL,
  category_id TEXT NOT NULL,
  active INTEGER NOT NULL,
  sku_key TEXT NOT NULL,
  barcode_key TEXT,
  words TEXT NOT NULL,
  load INTEGER NOT NULL,
  body TEXT NOT NULL
);
CREATE INDEX products_by_words ON products (words, line, active);
CREATE INDEX products_by_category ON products (category_id, active, words);
CREATE INDEX products_by_sku ON products (sku_key);
CREATE INDEX products_by_barcode ON products (barcode_key)
  WHERE barcode_key IS NOT NULL;

CREATE TABLE replies (
  scope TEXT NOT NULL,
  url TEXT NOT NULL,
  etag TEXT,
  body TEXT NOT NULL,
  asked_after INTEGER NOT NULL,
  checked_at INTEGER NOT NULL,
  PRIMARY KEY (scope, url)
);

CREATE TABLE documents (
  scope TEXT NOT NULL,
  kind TEXT NOT NULL,
  id TEXT NOT NULL,
  version INTEGER NOT NULL,
  write_number INTEGER NOT NULL DEFAULT 0,
  checked_at INTEGER NOT NULL,
  detail_version INTEGER,
  detail_etag TEXT,
  summary TEXT NOT NULL,
  detail TEXT,
  PRIMARY KEY (scope, kind, id)
);
CREATE INDEX documents_by_write ON documents (scope, kind, write_number);

CREATE TABLE outbox (
  seq INTEGER PRIMARY KEY AUTOINCREMENT,
  author_id TEXT NOT NULL,
  location_id TEXT NOT NULL,
  kind TEXT NOT NULL,
  document_key TEXT NOT NULL,
  saved_at INTEGER NOT NULL,
  operation_id TEXT NOT NULL,
  step INTEGER NOT NULL DEFAULT 0,
  server_errors INTEGER NOT NULL DEFAULT 0,
  unanswered INTEGER NOT NULL DEFAULT 0,
  problem TEXT,
  format INTEGER NOT NULL,
  payload TEXT NOT NULL,
  request TEXT,
  photo BLOB
);
CREATE INDEX outbox_by_document ON outbox (author_id, document_key, seq);

CREATE TABLE unsent_forms (
  scope TEXT NOT NULL,
  key TEXT NOT NULL,
  body TEXT NOT NULL,
  PRIMARY KEY (scope, key)
);

CREATE TABLE log (
  seq INTEGER PRIMARY KEY AUTOINCREMENT,
  author_id TEXT NOT NULL,
  at INTEGER NOT NULL,
  message TEXT NOT NULL
);

INSERT INTO outbox (author_id, location_id, kind, document_key, saved_at, operation_id,
                    step, unanswered, format, payload, request, photo)
VALUES
  ('$author', '$location', 'write-off', 'write-off/00000000-0000-4000-8000-000000000001', 1799215200000, 'operation-1', 1, 1, 1,
   '{"id":"00000000-0000-4000-8000-000000000001","reason":"expired","note":"reply lost","lines":[{"productId":"$product","sku":"000417","name":"Margherita pizza 350 g","unit":"carton","qty":2,"pieces":24,"piecesPerPack":6,"packsPerCarton":2}]}',
   '{"body":{"id":"00000000-0000-4000-8000-000000000001","reason":"expired","note":"reply lost","lines":[{"productId":"$product","unit":"carton","qty":2}],"authorId":"$author","locationId":"$location"}}',
   NULL),
  ('$author', '$location', 'write-off', 'write-off/00000000-0000-4000-8000-000000000002', 1799215200000, 'operation-2', 0, 0, 1,
   '{"id":"00000000-0000-4000-8000-000000000002","reason":"expired","note":"with photo","lines":[{"productId":"$product","sku":"000417","name":"Margherita pizza 350 g","unit":"carton","qty":2,"pieces":24,"piecesPerPack":6,"packsPerCarton":2}]}',
   NULL,
   X'89504e470d0a1a0a0000000d4948445200000002000000020802000000fdd49a73000000164944415408d763fccfc0c0c0c0c0c4c0c0c0c0c000000d1d01032be9a6c80000000049454e44ae426082'),
  ('$author', '$location', 'draft', 'draft/frozen', 1799215200000, 'operation-3', 0, 0, 1,
   '{"channel":"frozen","editedAt":1799215200000,"edits":[{"productId":"$product","sku":"000417","name":"Margherita pizza 350 g","value":{"unit":"carton","qty":5,"piecesPerPack":6,"packsPerCarton":2},"seen":null}]}',
   NULL,
   NULL),
  ('$author', '$location', 'return', 'return/00000000-0000-4000-8000-000000000004', 1799215200000, 'operation-4', 0, 0, 1,
   '{"id":"00000000-0000-4000-8000-000000000004","kind":"to_dc","note":"","lines":[{"productId":"$product","sku":"000417","name":"Margherita pizza 350 g","unit":"carton","qty":2,"pieces":24,"piecesPerPack":6,"packsPerCarton":2,"reason":"excess"}]}',
   NULL,
   NULL);

INSERT INTO unsent_forms VALUES
  ('$author/$location', 'write-off', '{"id":"00000000-0000-4000-8000-000000000005","note":"half filled","lines":[]}');
