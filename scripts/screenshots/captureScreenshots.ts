import {test} from '@playwright/test';
import {SCREEN_STATES} from './screenStates';

const OUTPUT_DIRECTORY = 'output/screenshots';
const ANIMATION_DURATION_MS = 700;
const DEFAULT_OPTIONS = {permission: 'granted', action: 'load-sample-data'};
const NOTCHED_PHONE_INSETS = {'inset-top': '47', 'inset-bottom': '34'};
const SMALL_PHONE_INSETS = {'inset-top': '20', 'inset-bottom': '0'};

for (const {name, options, steps = []} of SCREEN_STATES) {
  test(name, async ({page}, {project}) => {
    const insets =
      project.name === 'small' ? SMALL_PHONE_INSETS : NOTCHED_PHONE_INSETS;
    await page.goto(
      `/?${new URLSearchParams({...DEFAULT_OPTIONS, ...insets, ...options})}`,
    );
    await page.getByRole('button').first().waitFor();
    for (const runStep of steps) {
      await runStep(page);
    }
    await page.waitForTimeout(ANIMATION_DURATION_MS);
    await page.screenshot({
      path: `${OUTPUT_DIRECTORY}/${project.name}/${name}.png`,
    });
  });
}
