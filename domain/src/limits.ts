/** Above these, the server refuses and names the limit. */
export const limits = {
  linesPerDocument: 2_000,
  palletsPerDelivery: 200,
  codeCharacters: 500,
  photoBytes: 5 * 1024 * 1024,
  photoPixels: 50_000_000,
  noteCharacters: 2_000,
  importRows: 500_000,
  importBytes: 100 * 1024 * 1024,
  requestsPerMinute: 1_200,
  /** These two keep every piece count an exact JavaScript number. */
  quantity: 99_999,
  packSize: 9_999,
  passwordMinimum: 12,
  passwordMaximum: 256,
} as const;
