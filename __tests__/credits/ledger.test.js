import {fireEvent, render, screen} from '@testing-library/react-native';
import LedgerRow from '../../src/components/feature/credits/LedgerRow';
import {openCredits} from '../support/credits';
import {server} from '../support/mockServer';
import {advanceTime, pressControl} from '../support/renderApp';

const ENTRY = {
  id: 'entry-1',
  delta: 5,
  bucket: 'pack',
  reason: 'pack_purchase',
  songTitle: null,
  createdAt: new Date(2020, 2, 14, 12).toISOString(),
};
const FIRST_PAGE = {items: [ENTRY], nextCursor: 'cursor-1'};
const LAST_PAGE = {
  items: [{...ENTRY, id: 'entry-2', delta: 24}],
  nextCursor: null,
};

async function scrollToLastPage(replyToLastPage = () => [200, LAST_PAGE]) {
  server
    .onGet('/credits/ledger')
    .reply(({params}) =>
      params.cursor ? replyToLastPage() : [200, FIRST_PAGE],
    );
  await openCredits();
  fireEvent(screen.getByTestId('ledger'), 'endReached');
  await advanceTime(2000);
}

test.each([
  [{}, 'Pack purchase, +5, 14 Mar 2020, Pack'],
  [
    {reason: 'generation', delta: -1, songTitle: 'For Maya'},
    'Song created, −1, 14 Mar 2020, Pack, For Maya',
  ],
  [
    {reason: 'plan_expiry', bucket: 'plan', delta: -6},
    'Plan ended, −6, 14 Mar 2020, Plan',
  ],
  [
    {reason: 'plan_expiry', bucket: 'plan', delta: 6},
    'Plan credits restored, +6, 14 Mar 2020, Plan',
  ],
  [{reason: 'future_reason'}, 'Balance adjusted, +5, 14 Mar 2020, Pack'],
])('the entry %j reads "%s"', (fields, expectedLabel) => {
  render(<LedgerRow entry={{...ENTRY, ...fields}} />);

  expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
});

test('the end of the list loads the next page', async () => {
  await scrollToLastPage();

  expect(screen.getAllByLabelText(/^Pack purchase/)).toHaveLength(2);
});

test('Retry loads a page that failed', async () => {
  const replyToLastPage = jest.fn(() => [500]);
  await scrollToLastPage(replyToLastPage);
  replyToLastPage.mockReturnValue([200, LAST_PAGE]);

  await pressControl('button', 'Retry history');

  expect(
    await screen.findByLabelText(/^Pack purchase, \+24/),
  ).toBeOnTheScreen();
});

test('returning to Credits reloads only the first page', async () => {
  const replyToLastPage = jest.fn(() => [200, LAST_PAGE]);
  await scrollToLastPage(replyToLastPage);

  await pressControl('tab', 'Create');
  await pressControl('tab', 'Credits');
  await advanceTime(1000);

  expect(replyToLastPage).toHaveBeenCalledTimes(1);
});
