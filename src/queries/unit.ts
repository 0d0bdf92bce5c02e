import type { Unit } from '@solemap/core';
import { useEffect } from 'react';
import { useMMKVBoolean, useMMKVString } from 'react-native-mmkv';

import { accountStorage } from '@/storage';

import { useSyncMutation } from './sync-mutation';
import { useUpdateUser, useUser } from './user';

const UNIT_KEY = 'unit';
/** Set while the server has not yet stored the unit that was chosen on this phone. */
const IS_PENDING_KEY = 'isUnitPending';

export const useUnit = (): Unit => {
    const [unit] = useMMKVString(UNIT_KEY, accountStorage);
    return unit === 'lb' ? 'lb' : 'kg';
};

/** Takes effect at once, offline too. `useUnitSync` sends it to the server. */
export const changeUnit = (unit: Unit): void => {
    accountStorage.set(IS_PENDING_KEY, true);
    accountStorage.set(UNIT_KEY, unit);
};

export const useUnitSync = (): void => {
    const unit = useUnit();
    const [isUnitPending = false] = useMMKVBoolean(IS_PENDING_KEY, accountStorage);
    const serverUnit = useUser().data?.unit;
    const { mutateAsync: saveUser } = useUpdateUser();

    useEffect(() => {
        if (serverUnit && !isUnitPending) accountStorage.set(UNIT_KEY, serverUnit);
    }, [serverUnit, isUnitPending]);

    useSyncMutation(isUnitPending, async () => {
        await saveUser({ unit });
        if (accountStorage.getString(UNIT_KEY) === unit) accountStorage.remove(IS_PENDING_KEY);
    });
};
