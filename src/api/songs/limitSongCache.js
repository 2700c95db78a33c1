/* global TextEncoder */
import {partialMatchKey} from '@tanstack/react-query';
import takeWhile from 'lodash/takeWhile';
import {songKeys} from './cache';

// The query cache is one AsyncStorage value, and Android cannot read a value over about 2 MB.
const MAX_LIST_BYTES = 1200000;
const MAX_DETAIL_BYTES = 200000;

function takeWithinSize(values, maxBytes) {
  const encoder = new TextEncoder();
  let byteCount = 0;
  return takeWhile(values, value => {
    byteCount += encoder.encode(JSON.stringify(value)).length;
    return byteCount <= maxBytes;
  });
}

function isListQuery({queryKey}) {
  return partialMatchKey(queryKey, songKeys.lists);
}

function isDetailQuery({queryKey}) {
  return partialMatchKey(queryKey, songKeys.details);
}

function limitListQuery(query) {
  const pages = takeWithinSize(query.state.data.pages, MAX_LIST_BYTES);
  const pageParams = query.state.data.pageParams.slice(0, pages.length);
  return {...query, state: {...query.state, data: {pages, pageParams}}};
}

/** Returns `persistedClient` with only the newest library pages and the latest song details. */
export default function limitSongCache(persistedClient) {
  const {clientState} = persistedClient;
  const detailQueries = clientState.queries
    .filter(isDetailQuery)
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt);
  const otherQueries = clientState.queries
    .filter(query => !isDetailQuery(query))
    .map(query => (isListQuery(query) ? limitListQuery(query) : query));
  const queries = [
    ...otherQueries,
    ...takeWithinSize(detailQueries, MAX_DETAIL_BYTES),
  ];
  return {...persistedClient, clientState: {...clientState, queries}};
}
