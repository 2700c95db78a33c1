import {client} from '../client';

/** @typedef {import('../schema').components['schemas']} Schemas */

/**
 * @param {Schemas['SignInRequest']} request
 * @returns {Promise<Schemas['SessionPublic']>}
 */
export async function createSession(request) {
  return (await client.post('/auth/session', request)).data;
}

/** Revokes `token` and its push registration. `token` need not be the current session's. */
export async function revokeToken(token) {
  await client.post('/auth/signout', undefined, {
    headers: {Authorization: `Bearer ${token}`},
  });
}

/** Rejects unless the server confirms that the current session is valid. */
export async function verifySession() {
  await client.get('/me');
}

export async function requestAccountDeletion() {
  await client.delete('/me');
}
