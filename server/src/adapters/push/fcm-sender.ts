import { PUSH_CHANNEL_ID } from '@attendance/contract';
import { JWT } from 'google-auth-library';
import type { PushSender } from '../../ports/push-sender';
import { outcomeOf, readAnswer } from './outcomes';
import type { FcmSettings } from './push-settings';
import { fetchThrough, type Transport } from './transport';

interface FcmAnswer {
  error: {
    status?: string;
    details?: { errorCode?: string; fieldViolations?: { field: string }[] }[];
  };
}

export function createFcmSender(
  { FCM_SERVICE_ACCOUNT_FILE: account }: FcmSettings,
  transport: Transport,
): PushSender {
  const pushFetch = fetchThrough(transport);
  // A JWT client uses the key that it is handed. GoogleAuth would search for one, as far as a
  // cloud's metadata address.
  const signIn = (): JWT =>
    new JWT({
      email: account.client_email,
      key: account.private_key,
      scopes: 'https://www.googleapis.com/auth/firebase.messaging',
      transporterOptions: { fetchImplementation: pushFetch },
    });
  let client = signIn();

  async function post(message: object): Promise<{ response: Response } & Partial<FcmAnswer>> {
    const { token } = await client.getAccessToken();
    const response = await pushFetch(
      `https://fcm.googleapis.com/v1/projects/${account.project_id}/messages:send`,
      {
        method: 'POST',
        headers: { authorization: `Bearer ${token}`, 'content-type': 'application/json' },
        body: JSON.stringify({ message }),
      },
    );
    return { response, error: (await readAnswer<FcmAnswer>(response)).error };
  }

  return {
    async send(token, title, body, data, lifetimeSeconds) {
      const message = {
        token: token.value,
        notification: { title, body },
        data,
        android: {
          priority: 'HIGH',
          ttl: `${lifetimeSeconds}s`,
          notification: { channel_id: PUSH_CHANNEL_ID },
        },
      };
      const firstClient = client;
      let { response, error } = await post(message);
      if (response.status === 401) {
        // Of many sends that find the access token dead, one fetches the next.
        if (client === firstClient) client = signIn();
        ({ response, error } = await post(message));
      }

      // INVALID_ARGUMENT alone may be our own fault, so it must name the token.
      const isDead = error?.details?.some(
        ({ errorCode, fieldViolations }) =>
          errorCode === 'UNREGISTERED' ||
          fieldViolations?.some(({ field }) => field === 'message.token'),
      );
      return isDead ? { status: 'dead_token' } : outcomeOf(response, error?.status);
    },
  };
}
