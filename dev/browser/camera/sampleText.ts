export const BOOK_LINES = [
  'All through May the hives behind',
  'the schoolhouse had grown louder,',
  'and on the first hot morning of',
  'June the oldest of them emptied',
  'itself into the air. The children',
  'left their sums and crowded to',
  'the windows. Someone was sent',
  'to fetch help from the farm on',
  'the hill. The laconic beekeeper',
  'gave up running after the swarm',
  'and watched its iridescent wings',
  'drift over the orchard wall like',
  'smoke. Two geese hurried from',
  'the pond to see what the matter',
  'was. He took off his veil, folded',
  'it twice, and sat down on the',
  'step with the empty basket on',
  'his knees. The teacher brought',
  'him a cup of water and asked',
  'whether they would come back.',
  'He thought about it for as long',
  'as the water lasted. By then the',
  'sound had faded into the woods,',
  'where a hollow ash had stood',
  'waiting since the great storm.',
  'At last he shook his head, gave',
  'back the cup, and went off up',
  'the lane to look for his ladder.',
];

/** The line of BOOK_LINES at the center of the guide. */
export const BOOK_CENTER_LINE_INDEX = 10;

// Columns: name, description, price.
export const MENU_DISHES = [
  ['Chilled gazpacho', 'cucumber, basil and sourdough', '8'],
  ['Saffron risotto', 'braised fennel and toasted almonds', '17'],
  ['Foie gras', 'quince, shallots and warm brioche', '19'],
  ['Poached halibut', 'leeks, capers and sorrel butter', '24'],
  ['Roast partridge', 'chestnuts, juniper and kale', '26'],
  ['Rhubarb compote', 'meringue and vanilla cream', '9'],
];
