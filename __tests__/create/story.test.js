import {fireEvent, screen} from '@testing-library/react-native';
import {advanceTime} from '../support/renderApp';
import {
  advanceToReview,
  LYRICS,
  MEMORY,
  MEMORY_LABEL,
  NAME_LABEL,
  openDraft,
  pressButton,
  selectOption,
  typeText,
} from './support';

test('a missing name is reported beside its field', async () => {
  await openDraft('story', {recipientName: '  '});

  await pressButton('Next');

  expect(screen.getByLabelText(NAME_LABEL)).toHaveProp(
    'accessibilityHint',
    'Tell us who the song is for.',
  );
});

test('an error disappears once its field is corrected', async () => {
  await openDraft('story', {recipientName: ''});
  await pressButton('Next');

  await typeText(NAME_LABEL, 'Dad');

  expect(screen.queryByRole('alert')).toBeNull();
});

test('a free idea needs no name', async () => {
  await openDraft('story', {occasion: 'free_idea', recipientName: ''});

  await pressButton('Next');

  expect(screen.getByText('How should it sound?')).toBeOnTheScreen();
});

test('a free idea needs a story', async () => {
  await openDraft('story', {occasion: 'free_idea', stories: ['', '', '']});

  await pressButton('Next');

  expect(screen.getByRole('alert')).toHaveTextContent(/should be about/);
});

test('a story past the limit is kept whole and blocks Next', async () => {
  await openDraft('story');
  await typeText(MEMORY_LABEL, '🎂'.repeat(501));

  await pressButton('Next');

  expect(screen.getByText('501/500')).toBeOnTheScreen();
  expect(screen.getByRole('alert')).toHaveTextContent(
    'Use 500 characters or fewer.',
  );
});

test('own lyrics need 50 characters', async () => {
  await openDraft('story', {lyricsMode: 'own', ownLyrics: 'a'.repeat(49)});

  await pressButton('Next');

  expect(screen.getByRole('alert')).toHaveTextContent(
    'Write at least 50 characters.',
  );
});

test('switching the lyrics mode keeps the text of both modes', async () => {
  await openDraft('story');
  await selectOption('My lyrics');
  await typeText('Your lyrics', LYRICS);

  await selectOption('Write for me');
  expect(screen.getByLabelText(MEMORY_LABEL)).toHaveDisplayValue(MEMORY);

  await selectOption('My lyrics');
  expect(screen.getByLabelText('Your lyrics')).toHaveDisplayValue(LYRICS);
});

test('a picked date keeps its local day', async () => {
  await openDraft('story');
  await pressButton('Their birthday: Add a date');

  fireEvent(
    screen.getByTestId('date-picker'),
    'confirm',
    new Date(1987, 2, 14, 23, 59),
  );
  await advanceTime(0);

  expect(screen.getByText('14 Mar 1987')).toBeOnTheScreen();
});

test('a date can be removed', async () => {
  await openDraft('story', {eventDate: '1987-03-14'});

  await pressButton('Remove the date');

  expect(screen.getByText('Add a date')).toBeOnTheScreen();
});

test('the first step shows an edit that was made from Review', async () => {
  await openDraft('story');
  await advanceToReview();
  await pressButton('Edit story');
  await typeText(NAME_LABEL, 'Dad');
  await pressButton('Done');

  await pressButton('Back');
  await pressButton('Back');
  await pressButton('Back');

  expect(screen.getByLabelText(NAME_LABEL)).toHaveDisplayValue('Dad');
});
