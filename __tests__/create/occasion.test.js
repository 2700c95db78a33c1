import {screen} from '@testing-library/react-native';
import catalog from '../support/catalog.json';
import {server, USER} from '../support/mockServer';
import {createServices, renderApp, setOnline} from '../support/renderApp';
import createKeychain from '../support/services/keychain';
import {
  continueDraft,
  MEMORY,
  MEMORY_LABEL,
  NAME_LABEL,
  openDraft,
  pressButton,
  restartApp,
  typeText,
} from './support';

const queryDraftRow = () =>
  screen.queryByRole('button', {name: /^Continue your draft/});

test('shows a skeleton while the catalog loads', async () => {
  server.onGet('/catalog').reply(() => new Promise(() => {}));

  await renderApp();

  expect(await screen.findByRole('progressbar')).toBeOnTheScreen();
});

test('Retry loads a catalog that failed', async () => {
  server.onGet('/catalog').networkError();
  await renderApp();
  await screen.findByText("That didn't load");
  server.onGet('/catalog').reply(200, catalog);

  await pressButton('Retry');

  expect(screen.getByRole('button', {name: 'Memorial'})).toBeOnTheScreen();
});

test('an occasion opens the form with its own prompts', async () => {
  await renderApp();

  await pressButton('Memorial');

  expect(screen.getByLabelText('What were they like?')).toBeOnTheScreen();
});

test('a draft can be started offline', async () => {
  await renderApp();
  await screen.findByText('Birthday');
  await setOnline(false);

  await pressButton('Birthday');

  expect(screen.getByLabelText(NAME_LABEL)).toBeOnTheScreen();
});

test('typed text survives a restart', async () => {
  await renderApp();
  await pressButton('Birthday');
  await typeText(MEMORY_LABEL, MEMORY);

  await restartApp();
  await continueDraft('story');

  expect(screen.getByLabelText(MEMORY_LABEL)).toHaveDisplayValue(MEMORY);
});

test('another account does not see the draft', async () => {
  await openDraft('story');
  const keychain = createKeychain({
    token: 'token',
    user: {...USER, id: 'user-2'},
  });

  await restartApp({...createServices(), keychain});

  await screen.findByText('Birthday');
  expect(queryDraftRow()).toBeNull();
});

test('an empty draft is replaced without a question', async () => {
  await renderApp();
  await pressButton('Birthday');
  await pressButton('Back');

  await pressButton('Memorial');

  expect(screen.getByText('Who are you remembering?')).toBeOnTheScreen();
});

describe('picking an occasion while a draft has content', () => {
  beforeEach(async () => {
    await openDraft('story');
    await pressButton('Back');
    await pressButton('Memorial');
  });

  test('can keep the draft', async () => {
    await pressButton('Continue my draft');

    expect(screen.getByLabelText(NAME_LABEL)).toHaveDisplayValue('Maya');
  });

  test('can replace the draft', async () => {
    await pressButton('Start a new song');

    expect(screen.getByLabelText(NAME_LABEL)).toHaveDisplayValue('');
  });
});
