const DEFAULT_TIMESTAMP = '2025-03-01T09:00:00.000Z';

export const TRANSACTION = {
  productId: 'remove_ads',
  transactionId: 'order-1',
  purchasedAt: DEFAULT_TIMESTAMP,
};

export const createHistoryItem = (word, overrides = {}) => ({
  id: `history-${word}`,
  word,
  headword: word,
  lookedUpAt: DEFAULT_TIMESTAMP,
  source: 'scan',
  ...overrides,
});

export const createVocabItem = (headword, overrides = {}) => ({
  id: `vocab-${headword}`,
  headword,
  addedAt: DEFAULT_TIMESTAMP,
  note: null,
  ...overrides,
});

export const createSchedule = (overrides = {}) => ({
  dueAt: '2025-03-03T09:00:00.000Z',
  reviewedAt: DEFAULT_TIMESTAMP,
  stability: 2.3,
  difficulty: 2.1,
  reviewCount: 1,
  lapseCount: 0,
  state: 2,
  ...overrides,
});
