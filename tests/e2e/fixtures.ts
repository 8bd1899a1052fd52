import {expect, test as baseTest} from '@playwright/test';

// react-native-modal logs these on the web when a toast or dialog mounts.
const LIBRARY_WARNING_PATTERN = /BackHandler|element\.ref|useNativeDriver/;

/** Fails any test in which the page warns, throws or requests a remote URL. */
export const test = baseTest.extend({
  page: async ({page, context, baseURL}, runTest) => {
    const warnings: string[] = [];
    const remoteUrls: string[] = [];
    page.on('pageerror', error => warnings.push(error.message));
    page.on('console', message => {
      if (
        ['warning', 'error'].includes(message.type()) &&
        !LIBRARY_WARNING_PATTERN.test(message.text())
      ) {
        warnings.push(message.text());
      }
    });
    context.on('request', request => {
      if (new URL(request.url()).origin !== baseURL) {
        remoteUrls.push(request.url());
      }
    });

    await runTest(page);

    expect({warnings, remoteUrls}).toEqual({warnings: [], remoteUrls: []});
  },
});
