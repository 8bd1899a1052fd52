import type {Page} from '@playwright/test';
import {getButton} from './locators';

/** Opens Search from the scanner, and types `query`. */
export const typeQuery = async (page: Page, query: string) => {
  await getButton(page, 'Type a word').tap();
  await page.getByLabel('Search the dictionary').fill(query);
};

/** Opens the sheet of `word` through Search. */
export const searchWord = async (page: Page, word: string) => {
  await typeQuery(page, word);
  await page.keyboard.press('Enter');
};
