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

/** @param {Wallet} wallet */
export function getBalance({planCredits, packCredits}) {
  return planCredits + packCredits;
}

/** Returns the total number of credits, or undefined until it is known. */
export function useBalance() {
  const {data} = useCreditsQuery();
  return data && getBalance(data);
}

function selectEntries({pages}) {
  return pages.flatMap(page => page.items);
}

/** A refresh refetches every loaded page in turn, so pages that nobody views are dropped. */
export function dropOlderLedgerPages(queryClient) {
  queryClient.setQueryData(
    creditKeys.ledger,
    data =>
      data && {
        pages: data.pages.slice(0, 1),
        pageParams: data.pageParams.slice(0, 1),
      },
  );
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
