import {addModal, setCurrentTab} from './navigation';
import {startScan} from './scanner';
import {
  clearTransientToast,
  dismissToast,
  selectToastKind,
  showToast,
  toastSlice,
} from './toast';

it.each([
  ['noWords', 'another toast', 'writeFailed', showToast('writeFailed')],
  ['noWords', 'a new scan', null, startScan('scan-1')],
  ['scanFailed', 'a tab change', null, setCurrentTab('History')],
  ['scanFailed', 'a modal', null, addModal('Search')],
  ['writeFailed', 'a tab change', 'writeFailed', setCurrentTab('History')],
  ['dataCorrupt', 'a new scan', 'dataCorrupt', startScan('scan-1')],
  ['dataCorrupt', 'another toast', 'noWords', showToast('noWords')],
  ['dataCorrupt', 'a timeout', 'dataCorrupt', clearTransientToast()],
  ['dataCorrupt', 'dismissal', null, dismissToast()],
])('%s followed by %s gives %s', (kind, _name, expectedKind, action) => {
  const toast = [showToast(kind), action].reduce(toastSlice.reducer, undefined);

  expect(selectToastKind({toast})).toBe(expectedKind);
});
