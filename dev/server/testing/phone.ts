import { randomUUID } from 'node:crypto';

export const sendJson = async (
    url: string,
    method: string,
    body?: unknown,
    accessToken?: string,
) => {
    const response = await fetch(url, {
        method,
        headers: {
            'content-type': 'application/json',
            ...(accessToken && { authorization: `Bearer ${accessToken}` }),
        },
        body: JSON.stringify(body),
    });
    return {
        status: response.status,
        body: response.status === 204 ? null : await response.json(),
    };
};

/** Signs up a new account and calls the API as its phone. */
export const createPhone = async (serverUrl: string) => {
    const email = `${randomUUID()}@solemap.test`;
    const { body: account } = await sendJson(`${serverUrl}/auth/signup`, 'POST', {
        email,
        password: randomUUID(),
    });
    const callApi = async (method: string, path: string, body?: unknown) =>
        (await sendJson(serverUrl + path, method, body, account.accessToken)).body;
    return {
        email,
        callApi,
        linkKiosk: async (choices: object = { mode: 'squat', loadKg: 40 }) => {
            const { body } = await sendJson(`${serverUrl}/dev/kiosk/nonces`, 'POST');
            return callApi('POST', '/pairings', { nonce: body.nonce, ...choices });
        },
        listSets: async () => (await callApi('GET', '/sets')).sets,
    };
};
