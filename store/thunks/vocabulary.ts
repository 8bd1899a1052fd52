import {formatISO} from 'date-fns/formatISO';
import {v4 as createUuid} from 'uuid';
import {truncateSentence} from '../../recognition/truncateSentence';
import type {Sentence} from '../../recognition/types';
import {computeNextSchedule, type ReviewAnswer} from '../reviewSchedule';
import type {AppThunk, AsyncAppThunk} from '../rootState';
import {showToast} from '../toast';
import {selectRemovedItems} from '../undo';
import {
  addVocabItems,
  MAX_NOTE_LENGTH,
  removeVocabItem,
  selectVocabItem,
  selectVocabItems,
  updateVocabItem,
  type VocabItem,
} from '../vocabulary';
import {formatVocabularyCsv} from '../vocabularyCsv';
import {triggerHaptic} from './feedback';

const createVocabItem = (
  headword: string,
  sentence: Sentence | null,
): VocabItem => ({
  id: createUuid(),
  headword,
  addedAt: new Date().toISOString(),
  note: sentence && truncateSentence(sentence, MAX_NOTE_LENGTH).text,
});

export const toggleStar =
  (headword: string, sentence: Sentence | null = null): AppThunk =>
  (dispatch, getState) => {
    dispatch(triggerHaptic());
    const savedItem = selectVocabItem(getState(), headword);
    if (savedItem) {
      dispatch(removeVocabItem(savedItem));
      return;
    }
    const removedItem = selectRemovedItems(getState()).vocabItems.find(
      item => item.headword === headword,
    );
    dispatch(
      addVocabItems([removedItem ?? createVocabItem(headword, sentence)]),
    );
  };

export const recordReviewAnswer =
  ({id, review}: VocabItem, answer: ReviewAnswer): AppThunk =>
  dispatch => {
    dispatch(
      updateVocabItem({
        id,
        review: computeNextSchedule(review, answer, new Date()),
      }),
    );
  };

export const exportVocabulary =
  (): AsyncAppThunk =>
  async (dispatch, getState, {dictionary, fileSharing}) => {
    const date = formatISO(new Date(), {representation: 'date'});
    const text = formatVocabularyCsv(selectVocabItems(getState()), dictionary);
    try {
      await fileSharing.shareTextFile({
        fileName: `wordloupe-${date}.csv`,
        mimeType: 'text/csv',
        text,
      });
    } catch {
      dispatch(showToast('exportFailed'));
    }
  };
