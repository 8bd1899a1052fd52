import {defineScopedMessages} from '../../helpers/messages';

export const messages = defineScopedMessages('history', {
  today: 'Today',
  yesterday: 'Yesterday',
  delete: 'Delete',
  emptyTitle: 'Words you look up will appear here.',
  emptyDescription: 'They are kept by day, so you can always find one again.',
});
