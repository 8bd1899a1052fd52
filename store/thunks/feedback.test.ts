import {createTestStore} from '../../tests/support/createTestStore';
import {selectToastKind} from '../toast';
import {speakText} from './feedback';

it('shows a toast when the speech engine fails', async () => {
  const store = createTestStore();
  store.services.speech.speakText.mockRejectedValue(
    new Error('Simulated speech error'),
  );

  await store.dispatch(speakText('fox'));

  expect(selectToastKind(store.getState())).toBe('speechFailed');
});
