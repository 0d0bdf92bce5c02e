import { hash, randomBytes, randomInt } from 'node:crypto';

import { NONCE_ALPHABET, NONCE_LENGTH } from '@solemap/core';

export const generateSecret = (): string => randomBytes(32).toString('base64url');

export const generateNonce = (): string =>
    Array.from(
        { length: NONCE_LENGTH },
        () => NONCE_ALPHABET[randomInt(NONCE_ALPHABET.length)],
    ).join('');

/** SHA-256: enough for random secrets, not for passwords. */
export const hashText = (text: string): string => hash('sha256', text, 'base64url');
