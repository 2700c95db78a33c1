import {useQuery} from '@tanstack/react-query';
import {client} from '../client';

const STALE_TIME_MS = 60 * 60 * 1000;

/** @returns {Promise<import('../schema').components['schemas']['BeatExample']>} */
async function fetchBeat(genre, era) {
  return (await client.get('/beats', {params: {genre, era}})).data.items[0];
}

export function useBeatQuery(genre, era) {
  return useQuery({
    queryKey: ['beats', genre, era],
    queryFn: () => fetchBeat(genre, era),
    staleTime: STALE_TIME_MS,
    meta: {isPersisted: false},
  });
}
