import {expect} from '@playwright/test';
import {getButton} from './locators';

async function chooseInStore(page, choice) {
  const sheet = page.getByRole('dialog', {name: 'Test store'});
  await getButton(sheet, choice).click();
  await expect(sheet).toBeHidden();
}

/** Presses the main button of Credits, and answers the fake store's payment sheet. */
export async function checkOut(page, buttonName, choice = 'Pay') {
  await getButton(page, buttonName).click();
  await chooseInStore(page, choice);
}

/** Runs one action of the fake store's subscription settings, from Credits. */
export async function runStoreAction(page, actionName) {
  await page.getByRole('button', {name: 'Manage subscription'}).click();
  await chooseInStore(page, actionName);
}

export function selectOffer(page, name) {
  return page.getByRole('radio', {name: new RegExp(`^${name},`)}).click();
}

export function getLedgerRows(page, title, amount) {
  return page.getByRole('group', {name: `${title}, ${amount},`});
}

export async function expectCredits(page, {plan, pack}) {
  for (const name of [`Plan credits: ${plan}`, `Pack credits: ${pack}`]) {
    await expect(page.getByRole('group', {name, exact: true})).toBeVisible();
  }
}
