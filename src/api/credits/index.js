import {useInfiniteQuery, useQuery} from '@tanstack/react-query';
import {client} from '../client';

/** @typedef {import('../schema').components['schemas']['WalletPublic']} Wallet */
/** @typedef {import('../schema').components['schemas']['Page_LedgerEntryPublic_']} LedgerPage */

export const creditKeys = {
  all: ['credits'],
  wallet: ['credits', 'wallet'],
  ledger: ['credits', 'ledger'],
};

/** @returns {Promise<Wallet>} */
async function fetchCredits() {
  return (await client.get('/credits')).data;
}

/** @returns {Promise<LedgerPage>} */
async function fetchLedgerPage({pageParam: cursor}) {
  return (await client.get('/credits/ledger', {params: {cursor}})).data;
}

export function useCreditsQuery() {
  return useQuery({queryKey: creditKeys.wallet, queryFn: fetchCredits});
}

/** Returns the total number of credits, or undefined until it is known. */
export function useBalance() {
  const {data} = useCreditsQuery();
  return data && data.planCredits + data.packCredits;
}

function selectEntries({pages}) {
  return pages.flatMap(page => page.items);
}

/** `data` holds the entries of every loaded page, newest first. */
export function useLedgerQuery() {
  return useInfiniteQuery({
    queryKey: creditKeys.ledger,
    queryFn: fetchLedgerPage,
    initialPageParam: null,
    getNextPageParam: page => page.nextCursor,
    select: selectEntries,
  });
}
