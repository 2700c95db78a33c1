import {useMutation, useQuery, useQueryClient} from '@tanstack/react-query';
import {useSession} from '../../context/SessionContext';
import {client} from '../client';

/** @typedef {import('../schema').components['schemas']} Schemas */

const PROFILE_KEY = ['profile'];

/** @returns {Promise<Schemas['UserPublic']>} */
async function fetchProfile() {
  return (await client.get('/me')).data;
}

/**
 * @param {Schemas['UserUpdate']} update
 * @returns {Promise<Schemas['UserPublic']>}
 */
async function updateProfile(update) {
  return (await client.patch('/me', update)).data;
}

/** @param {Schemas['DeviceRegistration']} registration */
export async function registerDevice(registration) {
  await client.put('/me/devices', registration);
}

/** Always has data, because it starts from the profile that sign-in returned. */
export function useProfileQuery() {
  const {user} = useSession().session;
  return useQuery({
    queryKey: PROFILE_KEY,
    queryFn: fetchProfile,
    initialData: user,
    initialDataUpdatedAt: 0,
  });
}

export function useUpdateProfileMutation() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: updateProfile,
    // Mutations with one scope run in order, so the last change wins.
    scope: {id: 'profile'},
    onSuccess: async profile => {
      await queryClient.cancelQueries({queryKey: PROFILE_KEY});
      queryClient.setQueryData(PROFILE_KEY, profile);
    },
  });
}
