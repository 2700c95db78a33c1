/** Signed-out tokens wait in the keychain until the server has revoked them. */
import {revokeToken} from '.';

export async function enqueueRevocation(keychain, token) {
  const tokens = await keychain.loadPendingRevocations();
  await keychain.savePendingRevocations([...tokens, token]);
}

async function dequeueRevocation(keychain, token) {
  const tokens = await keychain.loadPendingRevocations();
  await keychain.savePendingRevocations(
    tokens.filter(pendingToken => pendingToken !== token),
  );
}

export async function sendPendingRevocations(keychain) {
  for (const token of await keychain.loadPendingRevocations()) {
    const isRevoked = await revokeToken(token).then(
      () => true,
      error => error.status === 401,
    );
    if (isRevoked) {
      await dequeueRevocation(keychain, token);
    }
  }
}
