/** Crockford base32. */
export const NONCE_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
export const NONCE_LENGTH = 10;

const NONCE_PATTERN = new RegExp(`^[${NONCE_ALPHABET}]{${NONCE_LENGTH}}$`);
const QR_PAYLOAD_PREFIX = 'solemap://pair/';

/** Returns the canonical form of a typed nonce or reset code, or `null` if `text` is not one. */
export const normalizeNonce = (text: string): string | null => {
    const nonce = text
        .toUpperCase()
        .replace(/[\s\u2010-\u2015-]/g, '')
        .replace(/O/g, '0')
        .replace(/[IL]/g, '1');
    return NONCE_PATTERN.test(nonce) ? nonce : null;
};

/** Splits a canonical nonce into two groups for display. */
export const formatNonce = (nonce: string): string =>
    `${nonce.slice(0, NONCE_LENGTH / 2)}-${nonce.slice(NONCE_LENGTH / 2)}`;

export const createQrPayload = (nonce: string): string => QR_PAYLOAD_PREFIX + nonce;

/** Returns the nonce of a kiosk's QR payload, or `null` for any other payload. */
export const parseQrPayload = (payload: string): string | null =>
    payload.toLowerCase().startsWith(QR_PAYLOAD_PREFIX)
        ? normalizeNonce(payload.slice(QR_PAYLOAD_PREFIX.length))
        : null;
