import { hash, verify } from '@node-rs/argon2';

/** argon2id with the library's defaults: 19 MiB, 2 iterations. */
export const hashPassword = (password: string): Promise<string> => hash(password.normalize('NFKC'));

/** Takes as long without a `passwordHash`, so timing does not reveal whether one exists. */
export const verifyPassword = async (
    passwordHash: string | undefined,
    password: string,
): Promise<boolean> => {
    if (passwordHash !== undefined) return verify(passwordHash, password.normalize('NFKC'));
    await hashPassword(password);
    return false;
};
