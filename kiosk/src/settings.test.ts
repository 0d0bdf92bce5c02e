import { parseSettings } from '@solemap/core';
import { expect, it } from 'vitest';

import { kioskSettingsSchema } from './settings';

const parseEnvironment = (overrides: object) =>
    parseSettings(kioskSettingsSchema, {
        SOLEMAP_URL: ' HTTPS://Gym.example/api/ ',
        KIOSK_KEY: 'abc_123-x\n',
        ...overrides,
    });

it('cleans up settings as they are typed, and fills in the defaults', () => {
    expect(parseEnvironment({ KIOSK_LANGUAGE: 'DE_at.UTF-8', PORT: '' })).toEqual({
        SOLEMAP_URL: 'https://gym.example/api',
        KIOSK_KEY: 'abc_123-x',
        KIOSK_DATA_DIR: expect.stringMatching(/^\/.*solemap-kiosk$/),
        KIOSK_LANGUAGE: 'de',
        PORT: 4100,
    });
});

it.each([
    ['SOLEMAP_URL', '', 'must be an http:// or https:// URL'],
    ['SOLEMAP_URL', 'gym.example', 'must be an http:// or https:// URL'],
    ['SOLEMAP_URL', 'https://a:b@gym.example', 'must be a URL without a user name'],
    ['KIOSK_KEY', '', 'must be the key'],
    ['KIOSK_KEY', '“abc”', 'must be the key'],
    ['KIOSK_LANGUAGE', 'fr', 'must be one of en, de, es, ko'],
    ['PORT', '70000', 'must be an integer from 0 to 65535'],
])('names %s when it is "%s"', (name, value, expectedMessage) => {
    expect(() => parseEnvironment({ [name]: value })).toThrow(`${name} ${expectedMessage}`);
});
