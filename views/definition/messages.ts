import {defineScopedMessages} from '../../helpers/messages';

export const messages = defineScopedMessages('definition', {
  back: 'Back',
  sourceWord: 'from “{word}”',
  sentenceTitle: 'On the page',
  noteTitle: 'Your note',
  notePlaceholder: 'Add a note or an example of your own',
  editNote: 'Edit note',
  noteLength: '{length}/{maxLength}',
  formSensesTitle: '“{word}” on its own',
  showMore: 'Show {count, number} more',
  synonyms: 'Synonyms',
  antonyms: 'Antonyms',
  partsDescription: 'Made of {parts}',
  notFoundTitle: "No entry for ''{word}''",
  notFoundDescription: 'It may be a name, or a letter may have been misread.',
  editWord: 'Edit the word',
});
