import { apiErrorSchema } from '@pachinko-ledger/core/schemas/api/errors';
import axios, { type AxiosRequestConfig } from 'axios';
import { z } from 'zod';

import { ApiFailure } from '@/lib/api-failure';

const TIMEOUT_MS = 15_000;

/** A phone has no page, so without the setting it has no server and stays local. */
export const SERVER_URL: string | undefined =
  process.env.EXPO_PUBLIC_API_URL ||
  (typeof document === 'undefined' ? undefined : document.location.origin);

export type Call = Pick<AxiosRequestConfig, 'method' | 'url' | 'params' | 'data' | 'signal'>;

/** Makes one call and checks its reply. Rejects with an `ApiFailure`. */
export type Requester = <Reply>(schema: z.ZodType<Reply>, call: Call) => Promise<Reply>;

/** The schema of a 204. A page from a Wi-Fi portal does not pass for one. */
export const NO_CONTENT = z.literal('');

export const createRequester =
  (baseURL: string | undefined, token?: string): Requester =>
  async (schema, call) => {
    if (!baseURL) throw new ApiFailure('no_server');

    const { status, data } = await axios
      .request({
        ...call,
        baseURL,
        timeout: TIMEOUT_MS,
        validateStatus: null,
        headers: {
          Authorization: token && `Bearer ${token}`,
          // axios would otherwise call an empty POST a form.
          'Content-Type': call.data === undefined ? false : 'application/json',
        },
      })
      .catch(() => {
        throw new ApiFailure('unreachable');
      });

    if (status >= 400) {
      const code = apiErrorSchema.safeParse(data).data?.code;

      throw code ? new ApiFailure(code, status, data) : new ApiFailure('unreachable');
    }
    const reply = schema.safeParse(data);

    if (!reply.success) throw new ApiFailure('bad_reply');
    return reply.data;
  };

export interface TokenSource {
  read: () => Promise<string | undefined>;
  onRefused: (token: string) => void;
}

let tokenSource: TokenSource | undefined;

export const setTokenSource = (source: TokenSource): void => {
  tokenSource = source;
};

/** A call as whoever is signed in. */
export const request: Requester = async (schema, call) => {
  const token = await tokenSource?.read();

  try {
    return await createRequester(SERVER_URL, token)(schema, call);
  } catch (error) {
    if (token && (error as ApiFailure).code === 'unauthorized') tokenSource?.onRefused(token);
    throw error;
  }
};
