import {useMutation, useQuery, useQueryClient} from '@tanstack/react-query';
import {client} from '../client';

/** @typedef {import('../schema').components['schemas']} Schemas */

const shareKeys = {status: songId => ['sharing', songId]};

/** @returns {Promise<Schemas['ShareStatus']>} */
async function fetchShareStatus(songId) {
  return (await client.get(`/songs/${songId}/share`)).data;
}

/** @returns {Promise<Schemas['ShareLinkPublic']>} */
async function createShareLink(songId, versionNumber) {
  return (await client.post(`/songs/${songId}/share`, {versionNumber})).data;
}

/** Returns the `url` and `headers` of a tagged m4a. `variant` is "song" or "instrumental". */
export function getDownloadRequest({songId, versionNumber, variant}) {
  return {
    url: client.getUri({
      url: `/songs/${songId}/versions/${versionNumber}/download`,
      params: {variant},
    }),
    headers: {Authorization: client.defaults.headers.common.Authorization},
  };
}

export function useShareStatusQuery(songId) {
  return useQuery({
    queryKey: shareKeys.status(songId),
    queryFn: () => fetchShareStatus(songId),
    meta: {isPersisted: false},
  });
}

/** Variable: the number of the version to share. */
export function useCreateShareLinkMutation(songId) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: versionNumber => createShareLink(songId, versionNumber),
    onSettled: () => {
      queryClient.invalidateQueries({queryKey: shareKeys.status(songId)});
    },
  });
}

export function useRevokeShareLinksMutation(songId) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => client.delete(`/songs/${songId}/share`),
    onSuccess: () =>
      queryClient.invalidateQueries({queryKey: shareKeys.status(songId)}),
  });
}
