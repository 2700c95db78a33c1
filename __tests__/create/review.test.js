import {screen} from '@testing-library/react-native';
import {server} from '../support/mockServer';
import {setOnline} from '../support/renderApp';
import {mockBalance} from '../support/songs';
import {
  advanceToReview,
  continueDraft,
  DRAFT,
  getLastRequestBody,
  listRequests,
  MEMORY,
  MEMORY_LABEL,
  mockRefusal,
  openDraft,
  pressButton,
  restartApp,
  SONG,
  typeText,
} from './support';

const REFUSAL = 'Please reword this.';

function listIdempotencyKeys() {
  return listRequests('/songs').map(({headers}) => headers['Idempotency-Key']);
}

test('states the cost and the resulting balance', async () => {
  await openDraft('review');

  expect(screen.getByText('Uses 1 credit, balance 5 → 4')).toBeOnTheScreen();
});

test('offers credits instead of Create at balance 0', async () => {
  mockBalance(0);

  await openDraft('review');

  expect(screen.getByRole('button', {name: 'Get credits'})).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: 'Create'})).toBeNull();
});

test('Create is disabled offline', async () => {
  await openDraft('review');

  await setOnline(false);

  expect(screen.getByText(/^You're offline/)).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Create'})).toBeDisabled();
});

test('Create sends the draft with the suggested title', async () => {
  await openDraft('review', {
    relationship: ' big  sister ',
    eventDate: '1997-05-02',
  });

  await pressButton('Create');

  expect(getLastRequestBody('/songs')).toMatchObject({
    ...DRAFT.sound,
    title: 'Happy Birthday, Maya',
    relationship: 'big sister',
    eventDate: '1997-05-02',
    stories: [MEMORY, '', ''],
  });
});

test('Back from the new song leads to the tabs, with no draft left', async () => {
  await openDraft('story');
  await advanceToReview();
  await pressButton('Create');

  await pressButton('Back');

  expect(screen.getByRole('tab', {name: 'Create'})).toBeSelected();
  expect(screen.queryByText('Continue your draft')).toBeNull();
});

describe('while the request is pending', () => {
  beforeEach(async () => {
    server.onPost('/songs').withDelayInMs(1000).reply(201, SONG);
    await openDraft('review');
    await pressButton('Create');
  });

  test('a second press sends nothing', async () => {
    await pressButton('Create');

    expect(listRequests('/songs')).toHaveLength(1);
  });

  test('a late autocorrection does not keep the song from opening', async () => {
    await typeText('Title', 'Corrected');

    expect(await screen.findByLabelText('Song options')).toBeOnTheScreen();
  });

  test('Back stays on Review', async () => {
    await pressButton('Back');

    expect(screen.getByRole('heading', {name: 'Review'})).toBeOnTheScreen();
  });
});

describe('after a lost reply', () => {
  beforeEach(async () => {
    server.onPost('/songs').timeout();
    await openDraft('review', {
      cover: {type: 'design', templateId: 'vinyl', paletteId: 'gold'},
    });
    await pressButton('Create');
  });

  test('a retry after a restart repeats the request exactly, even at balance 0', async () => {
    mockBalance(0);
    await restartApp();
    await continueDraft('review');

    await pressButton('Create');

    const [firstRequest, secondRequest] = listRequests('/songs');
    const [firstKey, secondKey] = listIdempotencyKeys();
    expect([secondKey, secondRequest.data]).toEqual([
      firstKey,
      firstRequest.data,
    ]);
  });

  test('a changed request gets a new key only once the server has reported the conflict', async () => {
    server
      .onPost('/songs')
      .reply(409, {code: 'idempotency_conflict', message: 'Already sent.'});
    await typeText('Title', 'Thirty');

    await pressButton('Create');
    await pressButton('Create');

    const [firstKey, secondKey, thirdKey] = listIdempotencyKeys();
    expect(secondKey).toBe(firstKey);
    expect(thirdKey).not.toBe(firstKey);
  });
});

test('three songs in flight are explained, with a way to the library', async () => {
  server.onPost('/songs').reply(409, {
    code: 'too_many_in_flight',
    message: 'You have 3 songs being made.',
  });
  await openDraft('review');
  await pressButton('Create');
  expect(screen.getByText('You have 3 songs being made.')).toBeOnTheScreen();

  await pressButton('Library');

  expect(screen.getByRole('tab', {name: 'Library'})).toBeSelected();
});

describe('a refusal', () => {
  test.each([
    ['stories.0', MEMORY_LABEL],
    ['title', 'Title'],
    ['pronunciations.0.hint', 'How to say Galway'],
  ])('of %s appears beside "%s"', async (fieldPath, label) => {
    mockRefusal('/songs', fieldPath, REFUSAL);
    const pronunciations = [
      {name: 'Maya', hint: ''},
      {name: 'Galway', hint: '???'},
    ];
    await openDraft('review', {pronunciations});

    await pressButton('Create');

    expect(screen.getByLabelText(label)).toHaveProp(
      'accessibilityHint',
      REFUSAL,
    );
  });

  test('of a field that no screen has appears above Create', async () => {
    mockRefusal('/songs', 'genre', REFUSAL);
    await openDraft('review');

    await pressButton('Create');

    expect(screen.getByText(REFUSAL)).toBeOnTheScreen();
  });

  test('is found by the free check, and Fix opens its field', async () => {
    mockRefusal('/previews/draft', 'stories.0', REFUSAL);
    await openDraft('review');

    await pressButton('Fix');

    expect(screen.getByHintText(REFUSAL)).toHaveDisplayValue(MEMORY);
  });

  test('disappears when its field is edited', async () => {
    mockRefusal('/songs', 'stories.0', REFUSAL);
    await openDraft('review');
    await pressButton('Create');

    await typeText(MEMORY_LABEL, 'She sings in the car.');

    expect(screen.queryByText(REFUSAL)).toBeNull();
  });
});
