import { type AxiosError, type AxiosInstance, create } from 'axios';

/** Calls the server directly, so it works while the app is offline. */
export const createApiClient = (baseURL: string): AxiosInstance => {
    const client = create({ baseURL, proxy: false });
    client.interceptors.response.use(undefined, ({ config, message, response }: AxiosError) => {
        throw new Error(
            `${config?.method} ${config?.url}: ${message} ${JSON.stringify(response?.data)}`,
        );
    });
    return client;
};
