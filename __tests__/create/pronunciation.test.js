import {screen} from '@testing-library/react-native';
import {server} from '../support/mockServer';
import {advanceTime} from '../support/renderApp';
import {
  getLastRequestBody,
  listRequests,
  openDraft,
  pressButton,
  typeText,
} from './support';

const PREVIEW_URL = '/previews/pronunciation';
const PREVIEW = {audioUrl: '/previews/1/audio'};

beforeEach(() => {
  server.onPost(PREVIEW_URL).reply(200, PREVIEW);
});

test('Hear it sings the name with the current hint and voice', async () => {
  const {audio} = await openDraft('review');
  await typeText('How to say Maya', 'MY-uh');

  await pressButton('Hear it: Maya');

  expect(getLastRequestBody(PREVIEW_URL)).toMatchObject({
    name: 'Maya',
    vocal: 'female',
    pronunciations: [{name: 'Maya', hint: 'MY-uh'}],
  });
  expect(audio.load.mock.calls[0][0].url).toBe(PREVIEW.audioUrl);
});

test('a replay sends no second request', async () => {
  const {audio} = await openDraft('review');
  await pressButton('Hear it: Maya');
  await pressButton('Stop: Maya');

  await pressButton('Hear it: Maya');

  expect(audio.load).toHaveBeenCalledTimes(2);
  expect(listRequests(PREVIEW_URL)).toHaveLength(1);
});

test('a preview that arrives after the user has left is not played', async () => {
  server.onPost(PREVIEW_URL).withDelayInMs(1000).reply(200, PREVIEW);
  const {audio} = await openDraft('review');
  await pressButton('Hear it: Maya');

  await pressButton('Edit sound');
  await advanceTime(2000);

  expect(audio.load).not.toHaveBeenCalled();
});

test('the rate limit is reported under the name', async () => {
  server
    .onPost(PREVIEW_URL)
    .reply(429, {code: 'rate_limited', message: 'Wait a minute.'});
  await openDraft('review');

  await pressButton('Hear it: Maya');

  expect(screen.getByLabelText('How to say Maya')).toHaveProp(
    'accessibilityHint',
    'Wait a minute.',
  );
});

test('a name found in the story can get a hint', async () => {
  await openDraft('review');
  await pressButton('Add a hint for Galway');
  await typeText('How to say Galway', 'GAWL-way');

  await pressButton('Create');

  expect(getLastRequestBody('/songs').pronunciations).toEqual([
    {name: 'Galway', hint: 'GAWL-way'},
  ]);
});

test('any other name can be typed in', async () => {
  await openDraft('review');
  await pressButton('Add a name');
  await typeText(/^The name/, ' St. John ');

  await pressButton('Add name');

  expect(screen.getByLabelText('How to say St. John')).toBeOnTheScreen();
});

test('a removed hint is not sent', async () => {
  await openDraft('review', {
    pronunciations: [{name: 'Galway', hint: 'GAWL-way'}],
  });
  await pressButton('Remove Galway');

  await pressButton('Create');

  expect(getLastRequestBody('/songs').pronunciations).toEqual([]);
});
