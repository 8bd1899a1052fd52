import type {Page} from '@playwright/test';
import {getBox, getButton, getTab} from '../../tests/e2e/locators';
import {searchWord, typeQuery} from '../../tests/e2e/searchWord';

export type Step = (page: Page) => Promise<unknown>;

export const pressButton =
  (name: string | RegExp): Step =>
  page =>
    getButton(page, name).first().click();

export const openTab =
  (name: string): Step =>
  page =>
    getTab(page, name).click();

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

export const toggleTorch: Step = page =>
  page.getByRole('switch', {name: 'Flashlight'}).click();

export const waitForChips: Step = page => page.getByRole('toolbar').waitFor();

export const tapInsideGuide: Step = async page => {
  const {width, height} = await page.evaluate(() => ({
    width: innerWidth,
    height: innerHeight,
  }));
  await page.mouse.click(width * 0.3, height * 0.36);
};

/** Drags the row to the left by `distancePx`, and does not release it. */
export const startSwipe =
  (word: string, distancePx: number): Step =>
  async page => {
    const {top: rowTop} = await getBox(page.getByText(word, {exact: true}));
    const startX = 230;
    await page.mouse.move(startX, rowTop);
    await page.mouse.down();
    await page.mouse.move(startX - distancePx, rowTop, {steps: 10});
  };

export const endSwipe: Step = page => page.mouse.up();

export const openSearch =
  (query: string): Step =>
  page =>
    typeQuery(page, query);

export const openSheet =
  (word: string): Step =>
  page =>
    searchWord(page, word);
