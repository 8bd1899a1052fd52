const CURRENCY_SIGN = '[$£€¥]';
/** With optional thousands separators: "9", "1,200". */
const WHOLE_NUMBER = '\\d+(?:[.,]\\d{3})*';
const FRACTION = '[.,]\\d\\d?';
const NUMBER = `${WHOLE_NUMBER}(?:${FRACTION})?`;
const AMOUNT = `${CURRENCY_SIGN}? ?${NUMBER} ?€?`;
const DOT_LEADER = '(?:[.·…] ?){3,}';

const PRICE = new RegExp(`^(?:${DOT_LEADER})?${AMOUNT}(?:[ /]+\\S+)?$`);

/** Without a leader, a currency sign or cents, a trailing number may be a year or a gate. */
const TRAILING_PRICE_FORMATS = [
  ` ?${DOT_LEADER}${AMOUNT}`, // .....9
  ` ${CURRENCY_SIGN} ?${NUMBER}`, // $9
  ` ${NUMBER} ?€`, // 9 €
  ` ${WHOLE_NUMBER}[.,]\\d\\d`, // 9.50
];
const TRAILING_PRICE = new RegExp(`(?:${TRAILING_PRICE_FORMATS.join('|')})$`);

/** Whether `text` is an amount with at most one word after it: "$12.50", "9 each". */
export const isPrice = (text: string): boolean => PRICE.test(text);

export const hasTrailingPrice = (text: string): boolean =>
  TRAILING_PRICE.test(text);

export const removeTrailingPrice = (text: string): string =>
  text.replace(TRAILING_PRICE, '');
