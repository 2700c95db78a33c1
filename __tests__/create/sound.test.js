import {act, screen} from '@testing-library/react-native';
import {server} from '../support/mockServer';
import {renderApp, setOnline} from '../support/renderApp';
import {
  NAME_LABEL,
  openDraft,
  pressButton,
  selectOption,
  typeText,
} from './support';

const PLAY_LABEL = /^Play beat example/;

function listLoadedUrls(audio) {
  return audio.load.mock.calls.map(([track]) => track.url);
}

test('a memorial starts slow and heartfelt', async () => {
  await renderApp();
  await pressButton('Memorial');
  await typeText(NAME_LABEL, 'Grandpa');

  await pressButton('Next');

  expect(screen.getByRole('radio', {name: 'Slow'})).toBeChecked();
  expect(screen.getByRole('radio', {name: 'Heartfelt'})).toBeChecked();
});

test('an option can be chosen from its explanation', async () => {
  await openDraft('sound');
  await pressButton('About voice');

  await selectOption(/^Duet\. Two voices/);

  expect(screen.getByRole('radio', {name: 'Duet'})).toBeChecked();
});

test('changing the genre plays nothing by itself', async () => {
  const {audio} = await openDraft('sound');

  await selectOption('Jazz');

  expect(listLoadedUrls(audio)).toEqual([]);
});

test('a playing example follows the selection', async () => {
  const {audio} = await openDraft('sound');
  await pressButton(PLAY_LABEL);

  await selectOption('Jazz');
  await selectOption('Pop');

  expect(listLoadedUrls(audio)).toEqual([
    '/beats/pop/modern',
    '/beats/jazz/modern',
    '/beats/pop/modern',
  ]);
});

test.each([/^Stop beat example/, 'Next', 'Back'])(
  '%s stops the example',
  async buttonName => {
    const {audio} = await openDraft('sound');
    await pressButton(PLAY_LABEL);

    await pressButton(buttonName);

    expect(audio.stop).toHaveBeenCalledTimes(1);
  },
);

test('an example that failed to play can be retried', async () => {
  const {audio} = await openDraft('sound');
  await pressButton(PLAY_LABEL);
  act(() => audio.emitEvent({type: 'status', status: 'failed'}));

  await pressButton(/Try again/);

  expect(screen.getByText('Stop beat example')).toBeOnTheScreen();
});

test('an unreachable server is reported after a press', async () => {
  await openDraft('story');
  server.onGet('/beats').networkError();
  await pressButton('Next');

  await pressButton(PLAY_LABEL);

  expect(await screen.findByText(/Try again/)).toBeOnTheScreen();
});

test('the example is unavailable offline', async () => {
  await openDraft('sound');

  await setOnline(false);

  expect(screen.getByRole('button', {name: /^Go online/})).toBeDisabled();
});
