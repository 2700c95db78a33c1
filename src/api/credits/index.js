import {useQuery} from '@tanstack/react-query';
import {client} from '../client';

export const creditKeys = {all: ['credits'], wallet: ['credits', 'wallet']};

async function fetchCredits() {
  return (await client.get('/credits')).data;
}

export function useCreditsQuery() {
  return useQuery({queryKey: creditKeys.wallet, queryFn: fetchCredits});
}

/** Returns the total number of credits, or undefined until it is known. */
export function useBalance() {
  const {data} = useCreditsQuery();
  return data && data.planCredits + data.packCredits;
}
