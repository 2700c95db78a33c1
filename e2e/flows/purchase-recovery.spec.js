import {API_URL} from '../support/addresses';
import {checkOut} from '../support/credits';
import {expect, test} from '../support/fixtures';

test('a purchase that never reached the server is credited at the next launch', async ({
  page,
  openApp,
}) => {
  await openApp('Credits');
  await page.route(`${API_URL}/billing/verify`, route => route.abort());
  await checkOut(page, 'Buy 5 credits');
  await expect(page.getByText('Your payment is safe.')).toBeVisible();
  await page.goto(`${API_URL}/health`); // Ends the app's process.
  await page.unroute(`${API_URL}/billing/verify`);

  await page.goto('/');

  await expect(
    page.getByRole('button', {name: 'Balance: 5 credits'}),
  ).toBeVisible();
});
