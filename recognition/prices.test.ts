import {isPrice, removeTrailingPrice} from './prices';

describe('isPrice', () => {
  it.each([
    '9',
    '$12.50',
    '$1,200.00',
    '£ 8',
    '7,50 €',
    '3 each',
    '9 / 32',
    '..... 14',
  ])('accepts %j', text => {
    expect(isPrice(text)).toBe(true);
  });

  it.each(['soup', '2 cups of stock', ''])('rejects %j', text => {
    expect(isPrice(text)).toBe(false);
  });
});

describe('removeTrailingPrice', () => {
  it.each([
    'Soup $9',
    'Soup 9.50',
    'Soup 9 €',
    'Soup £9.5',
    'Soup ¥1,200',
    'Soup.....9',
  ])('removes the price of %j', text => {
    expect(removeTrailingPrice(text)).toBe('Soup');
  });

  it.each(['Gate 9', 'It was built in 1984'])(
    'keeps the number of %j',
    text => {
      expect(removeTrailingPrice(text)).toBe(text);
    },
  );
});
