import {useQuery} from '@tanstack/react-query';
import {useCallback} from 'react';
import {client} from '../client';

/** @typedef {import('../schema').components['schemas']['Catalog']} Catalog */

const STALE_TIME_MS = 10 * 60 * 1000;

/** @returns {Promise<Catalog>} */
async function fetchCatalog() {
  return (await client.get('/catalog')).data;
}

export function useCatalogQuery() {
  return useQuery({
    queryKey: ['catalog'],
    queryFn: fetchCatalog,
    staleTime: STALE_TIME_MS,
  });
}

/** Returns `getLabel(listName, id)`, whose result is empty until the catalog has loaded. */
export function useOptionLabel() {
  const {data: catalog} = useCatalogQuery();
  return useCallback(
    (listName, id) =>
      catalog?.[listName].find(option => option.id === id)?.label ?? '',
    [catalog],
  );
}
