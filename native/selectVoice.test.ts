import {selectVoice} from './selectVoice';

const VOICES = [
  {id: 'australian', language: 'en-AU', quality: 500},
  {id: 'british', language: 'en-GB', quality: 300},
  {id: 'american', language: 'en-US', quality: 300},
  {id: 'american-enhanced', language: 'en-US', quality: 400},
  {id: 'german', language: 'de-DE', quality: 500},
];

it.each([
  ['en-GB', 'british'],
  ['en-US', 'american-enhanced'],
  ['en-ZA', 'american-enhanced'],
  ['de-DE', 'american-enhanced'],
])('selects for the device locale %s the voice %s', (locale, expectedId) => {
  expect(selectVoice(VOICES, locale).id).toBe(expectedId);
});

it.each(['en', 'en-IN', 'eng'])('accepts the language tag %s', language => {
  expect(selectVoice([{id: 'only', language}], 'de-DE').id).toBe('only');
});

it.each(['networkConnectionRequired', 'notInstalled'])(
  'excludes a voice with %s',
  flag => {
    const voices = [{language: 'en-US', [flag]: true}];

    expect(selectVoice(voices, 'en-US')).toBeUndefined();
  },
);
