import type {Page} from '@playwright/test';

export type Step = (page: Page) => Promise<unknown>;

export const pressButton =
  (name: string | RegExp): Step =>
  page =>
    page.getByRole('button', {name, exact: true}).first().click();

export const openTab =
  (name: string): Step =>
  page =>
    page.getByRole('tab', {name}).click();

export const fillField =
  (label: string, text: string): Step =>
  page =>
    page.getByLabel(label).fill(text);

export const waitForText =
  (text: string): Step =>
  page =>
    page.getByText(text).first().waitFor();

export const scrollToText =
  (text: string): Step =>
  page =>
    page
      .getByText(text)
      .first()
      .evaluate(element => element.scrollIntoView({block: 'center'}));

export const tapInsideGuide: Step = async page => {
  const {width, height} = await page.evaluate(() => ({
    width: innerWidth,
    height: innerHeight,
  }));
  await page.mouse.click(width * 0.3, height * 0.36);
};

/** Drags the row to the left by `distance`, and does not release it. */
export const startSwipe =
  (word: string, distance: number): Step =>
  async page => {
    const rowTop = await page
      .getByText(word, {exact: true})
      .evaluate(element => element.getBoundingClientRect().top);
    const startX = 230;
    await page.mouse.move(startX, rowTop);
    await page.mouse.down();
    await page.mouse.move(startX - distance, rowTop, {steps: 10});
  };

export const typeQuery = (query: string): Step[] => [
  pressButton('Type a word'),
  fillField('Search the dictionary', query),
];

export const searchWord = (word: string): Step[] => [
  ...typeQuery(word),
  page => page.keyboard.press('Enter'),
];
