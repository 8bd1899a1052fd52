import {TRANSACTION} from '../tests/support/storeItems';
import {
  grantOwnership,
  markPurchasePending,
  purchaseSlice,
  revokeOwnership,
} from './purchase';

const pendingRecord = {...TRANSACTION, state: 'pending'};
const ownedRecord = {...TRANSACTION, state: 'owned'};

it.each([
  [
    'records a pending purchase',
    null,
    markPurchasePending(TRANSACTION),
    pendingRecord,
  ],
  [
    'resolves a pending purchase',
    pendingRecord,
    grantOwnership(TRANSACTION),
    ownedRecord,
  ],
  [
    'keeps ownership on a late pending result',
    ownedRecord,
    markPurchasePending(TRANSACTION),
    ownedRecord,
  ],
  ['removes a refunded purchase', ownedRecord, revokeOwnership(), null],
  [
    'keeps a pending purchase that is not owned yet',
    pendingRecord,
    revokeOwnership(),
    pendingRecord,
  ],
])('%s', (_name, record, action, expectedRecord) => {
  expect(purchaseSlice.reducer({record}, action).record).toEqual(
    expectedRecord,
  );
});
