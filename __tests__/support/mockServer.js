import AxiosMockAdapter from 'axios-mock-adapter';
import {client} from '../../src/api/client';
import catalog from './catalog.json';

export const USER = {
  id: 'user-1',
  provider: 'apple',
  email: 'user@example.com',
  notifyOnReady: true,
  createdAt: '2027-01-01T00:00:00Z',
};
const EMPTY_PAGE = {items: [], nextCursor: null};

/** Answers as the API does for a new account. A later handler for a route replaces its default. */
export const server = new AxiosMockAdapter(client);

beforeEach(() => {
  server.reset();
  server.onGet('/catalog').reply(200, catalog);
  server.onGet('/me').reply(200, USER);
  server
    .onGet('/credits')
    .reply(200, {planCredits: 0, packCredits: 0, subscription: null});
  server.onGet('/credits/ledger').reply(200, EMPTY_PAGE);
  server.onGet('/songs').reply(200, EMPTY_PAGE);
});
