import {test as baseTest, expect} from '@playwright/test';
import Account from './Account';

const SAFE_AREA_INSETS = {top: 47, bottom: 34};

export const test = baseTest.extend({
  /** A page with a phone's safe areas. An uncaught exception in the app fails the test. */
  page: async ({page, context}, provide) => {
    const errors = [];
    page.on('pageerror', error => errors.push(error.stack));
    const devTools = await context.newCDPSession(page);
    await devTools.send('Emulation.setSafeAreaInsetsOverride', {
      insets: SAFE_AREA_INSETS,
    });
    await provide(page);
    expect(errors).toEqual([]);
  },

  /** A new account with no credits. */
  account: async ({request}, provide) => {
    const account = new Account(request);
    await account.signIn();
    await provide(account);
    // Frees the worker processes that the test's paused versions occupy.
    await account.setGenerationScript();
  },

  /** Returns a function that launches the app, signed in as `account`, on the given tab. */
  openApp: async ({page, account}, provide) => {
    await provide(async (tabName = 'Create') => {
      await page.addInitScript(session => {
        // Runs on every load, but a reload after sign-out must stay signed out.
        if (!sessionStorage.getItem('hasLaunched')) {
          sessionStorage.setItem('hasLaunched', 'true');
          localStorage.setItem('keychain:session', JSON.stringify(session));
        }
      }, account.session);
      await page.goto('/');
      await page.getByRole('tab', {name: tabName}).click();
    });
  },
});

export {expect};
