import { ERASURE_DELAY_DAYS } from '@solemap/core';

import type { UserRow } from '../../db/schema';
import type { Repositories } from '../../dependencies';
import { DAY_MS, getElapsedMs } from '../../time';
import { endPairing } from '../pairings/lifecycle';

/** The time in which a login can cancel a deletion request. */
export const ERASURE_DELAY_MS = ERASURE_DELAY_DAYS * DAY_MS;

/** Every route treats such an account as erased, although the cleanup may not have run yet. */
export const isErasureDue = ({ deletionRequestedAt }: UserRow, now: Date): boolean =>
    deletionRequestedAt !== null && getElapsedMs(deletionRequestedAt, now) >= ERASURE_DELAY_MS;

export const findAccountByEmail = async (
    { users }: Repositories,
    email: string,
    now: Date,
): Promise<UserRow | undefined> => {
    const user = await users.findUserByEmail(email);
    return user && !isErasureDue(user, now) ? user : undefined;
};

/** Makes `email` available if the erasure of its account is due. */
export const releaseEmail = async (
    { users }: Repositories,
    email: string,
    now: Date,
): Promise<void> => {
    const owner = await users.findUserByEmail(email);
    // Read again under the lock, since a login may be canceling the deletion.
    const user = owner?.deletionRequestedAt && (await users.lockUser(owner.id));
    // An id is unique, and no request can name it as an e-mail.
    if (user && isErasureDue(user, now)) await users.updateUser(user.id, { email: user.id });
};

/** Marks the account, revokes its tokens and share links, and ends its pairing. */
export const markForDeletion = async (
    transaction: Repositories,
    userId: string,
    requestedAt: Date,
): Promise<void> => {
    await transaction.users.updateUser(userId, { deletionRequestedAt: requestedAt });
    await transaction.tokens.deleteUserFamilies(userId);
    await transaction.shareLinks.deleteUserLinks(userId);
    const [pairing] = await transaction.pairings.lockUnendedPairings({ userId });
    if (pairing) await endPairing(transaction, pairing, 'user', requestedAt);
};
