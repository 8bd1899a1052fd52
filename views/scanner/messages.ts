import {defineScopedMessages} from '../../helpers/messages';

export const messages = defineScopedMessages('scanner', {
  idleHint: 'Aim at a few lines, then tap Scan',
  scanningHint: 'Reading…',
  flashlight: 'Flashlight',
  search: 'Type a word',
  searchInstead: 'Type a word instead',
  permissionTitle: 'Let Wordloupe see the page',
  permissionDescription:
    'The camera reads printed words so you don’t have to type them. Pictures are not kept and never leave your phone.',
  allowCamera: 'Allow camera',
  openSettings: 'Open Settings',
  missingTitle: 'No camera found',
  missingDescription:
    'Wordloupe needs a back camera to read a page. You can still type any word.',
  busyTitle: 'The camera is busy',
  busyDescription:
    'Another app may be using it. Close that app, then try again.',
});
