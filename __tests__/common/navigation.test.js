import {screen} from '@testing-library/react-native';
import {server} from '../support/mockServer';
import {pressControl, renderApp} from '../support/renderApp';

test('a signed-in launch opens the Create tab', async () => {
  await renderApp();

  expect(await screen.findByRole('tab', {name: 'Create'})).toBeSelected();
});

test('the balance in the header opens Credits', async () => {
  server
    .onGet('/credits')
    .reply(200, {planCredits: 2, packCredits: 5, subscription: null});
  await renderApp();

  await pressControl('button', 'Balance: 7 credits');

  expect(screen.getByRole('tab', {name: 'Credits'})).toBeSelected();
});
