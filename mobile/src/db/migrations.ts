/**
 * One script per format version, applied in order. A released script never
 * changes. A new one may empty `products`, `replies` and `documents`, which
 * the server refills, but never `outbox` or `unsent_forms`.
 */
export const migrations: readonly string[] = [
  `
  CREATE TABLE settings (key TEXT PRIMARY KEY, value TEXT NOT NULL);

  CREATE TABLE products (
    id TEXT PRIMARY KEY,
    line TEXT NOT NULL,
    category_id TEXT NOT NULL,
    active INTEGER NOT NULL,
    sku_key TEXT NOT NULL,
    barcode_key TEXT,
    -- Folded name, SKU and barcode. The name leads, so this also sorts.
    words TEXT NOT NULL,
    -- The full load that last saw this row.
    load INTEGER NOT NULL,
    body TEXT NOT NULL
  );
  -- A search scans this narrow index, in order, and never the wide rows.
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
    -- How many writes had been acknowledged when the request left.
    asked_after INTEGER NOT NULL,
    checked_at INTEGER NOT NULL,
    PRIMARY KEY (scope, url)
  );

  CREATE TABLE documents (
    scope TEXT NOT NULL,
    kind TEXT NOT NULL,
    id TEXT NOT NULL,
    version INTEGER NOT NULL,
    -- Which acknowledged write last changed it; 0 if it only came by polling.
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
    -- Attempts at this step whose outcome the phone does not know.
    unanswered INTEGER NOT NULL DEFAULT 0,
    problem TEXT,
    format INTEGER NOT NULL,
    payload TEXT NOT NULL,
    -- This step's request, frozen at its first attempt.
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
  `,
];
