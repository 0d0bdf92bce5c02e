import { parseSettings } from '@solemap/core';
import { describe, expect, it } from 'vitest';

import { createInMemoryStorage } from '../../dev/in-memory/storage';
import { createApp } from './app';
import { serverSettingsSchema } from './settings';
import { systemClock } from './time';

const DATABASE_URL = 'postgres://database.example/solemap';
const parseServerSettings = (environment) =>
    parseSettings(serverSettingsSchema, { DATABASE_URL, ...environment });

describe('server settings', () => {
    it('needs only DATABASE_URL, and treats an empty value as unset', () => {
        expect(parseServerSettings({ PORT: '', SMTP_URL: ' ' })).toEqual({
            DATABASE_URL,
            HOST: '127.0.0.1',
            PORT: 4000,
            METRICS_HOST: '127.0.0.1',
            TRUST_PROXY: false,
            LOG_LEVEL: 'info',
        });
    });

    it('normalizes letter case, spaces and a trailing slash', () => {
        expect(
            parseServerSettings({
                DATABASE_URL: 'Postgres://database.example/Gym/ ',
                HOST: '0.0.0.0',
                LOG_LEVEL: ' WARN',
                PUBLIC_URL: 'HTTPS://Example.com/',
                TRUST_PROXY: 'Loopback 192.0.2.1,',
            }),
        ).toMatchObject({
            DATABASE_URL: 'Postgres://database.example/Gym',
            HOST: '0.0.0.0',
            LOG_LEVEL: 'warn',
            PUBLIC_URL: 'https://example.com',
            TRUST_PROXY: ['loopback', '192.0.2.1'],
        });
    });

    it.each([
        ['DATABASE_URL', 'postgres://user:a@b%2Fc@database.example/solemap'],
        ['DATABASE_URL', 'postgres:///solemap?host=/run/postgresql&user=a@b'],
        ['SMTP_URL', 'smtps://user@example.com:a%23b@mail.example.com'],
    ])('keeps %s=%s', (name, url) => {
        expect(parseServerSettings({ [name]: url })[name]).toBe(url);
    });

    it.each(['a/b=', '12#b', 'a?b'])('says how to escape the password %s', (password) => {
        expect(() =>
            parseServerSettings({
                DATABASE_URL: `postgres://user:${password}@database.example/solemap`,
                SMTP_URL: `smtps://user:${password}@mail.example.com`,
            }),
        ).toThrow(/^DATABASE_URL must be .*%23\nSMTP_URL must be .*%23$/);
    });

    it.each([
        ['DATABASE_URL', undefined],
        ['DATABASE_URL', 'mysql://user:secret@host'],
        ['HOST', 'http://host'],
        ['PORT', 'http'],
        ['PORT', '65536'],
        ['PUBLIC_URL', 'example.com'],
        ['PUBLIC_URL', 'https://example.com/?a=1'],
        ['PUBLIC_URL', 'https://example.com/#a'],
        ['TRUST_PROXY', 'nginx'],
        ['TRUST_PROXY', '0.0.0.0/0'],
        ['TRUST_PROXY', 'loopback, ::/0'],
        ['SMTP_URL', 'https://user:secret@host'],
        ['SMTP_URL', 'smtp:mail.example.com'],
        ['MAIL_FROM', 'Solemap'],
        ['LOG_LEVEL', 'verbose'],
    ])('names %s when it is %s, and quotes no password', (name, value) => {
        expect(() => parseServerSettings({ [name]: value })).toThrow(
            new RegExp(`^${name} must be (?!.*secret)`),
        );
    });

    it.each([
        [undefined, '127.0.0.1'],
        ['true', '192.0.2.3'],
        ['Yes', '192.0.2.3'],
        ['No', '127.0.0.1'],
        ['2', '192.0.2.2'],
        ['loopback, 192.0.2.3/32', '192.0.2.2'],
    ])('with TRUST_PROXY=%s, takes %s as the client address', async (TRUST_PROXY, expected) => {
        const app = createApp(
            { ...createInMemoryStorage(), clock: systemClock, mailer: null },
            { trustProxy: parseServerSettings({ TRUST_PROXY }).TRUST_PROXY },
        ).get('/address', async ({ ip }) => ip);
        const headers = { 'x-forwarded-for': '192.0.2.1, 192.0.2.2, 192.0.2.3' };

        expect((await app.inject({ url: '/address', headers })).body).toBe(expected);
        await app.close();
    });
});
