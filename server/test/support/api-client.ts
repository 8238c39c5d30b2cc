import assert from 'node:assert/strict';

export interface Reply {
  status: number;
  body: any;
  headers: Headers;
}

/** Calls are written as in the contract: `send('GET /groups')`. */
export const createApiClient = (url: string, token?: string) => {
  const send = async (call: string, body?: unknown): Promise<Reply> => {
    const [method, path] = call.split(' ');
    const response = await fetch(url + path, {
      method,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(body !== undefined && { 'content-type': 'application/json' }),
      },
      body: JSON.stringify(body),
    });
    const text = await response.text();

    return {
      status: response.status,
      body: text ? JSON.parse(text) : undefined,
      headers: response.headers,
    };
  };

  return {
    send,
    /** The body of a call that must succeed. */
    ok: async (call: string, body?: unknown) => {
      const reply = await send(call, body);
      assert.ok(reply.status < 300, `${call}: ${reply.status} ${JSON.stringify(reply.body)}`);

      return reply.body;
    },
    /** `ok`, or the error's code. */
    outcome: async (call: string, body?: unknown): Promise<string> => {
      const reply = await send(call, body);

      return reply.status < 300 ? 'ok' : reply.body.code;
    },
  };
};

export type ApiClient = ReturnType<typeof createApiClient>;
export type TestUser = ApiClient & { id: string; displayName: string; token: string };

export const asUser = (
  url: string,
  { token, user }: { token: string; user: { id: string; displayName: string } }
): TestUser => ({ ...createApiClient(url, token), ...user, token });

let namesMade = 0;

/** Without a name, a new user. */
export const signInByName = async (url: string, displayName = `player ${++namesMade}`) =>
  asUser(url, await createApiClient(url).ok('POST /auth/dev', { displayName }));
