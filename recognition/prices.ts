const AMOUNT = '[$£€¥]? ?\\d+(?:[.,]\\d+)? ?€?';
const DOT_LEADER = '(?:[.·…] ?){3,}';
const PRICE = new RegExp(`^(?:${DOT_LEADER})?${AMOUNT}(?:[ /]+\\S+)?$`);
// Without a leader, a currency sign or cents, a trailing number may be a year or a gate.
const TRAILING_PRICE = new RegExp(
  `(?: ?${DOT_LEADER}${AMOUNT}| [$£€¥] ?\\d+(?:[.,]\\d\\d)?| \\d+[.,]\\d\\d ?€?| \\d+ ?€)$`,
);

/** Whether `text` is an amount with at most one word after it: "$12.50", "9 each". */
export const isPrice = (text: string): boolean => PRICE.test(text);

export const removeTrailingPrice = (text: string): string =>
  text.replace(TRAILING_PRICE, '');
