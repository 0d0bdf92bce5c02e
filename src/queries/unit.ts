import type { Unit } from '@solemap/core';
import { useEffect } from 'react';
import { useMMKVBoolean, useMMKVString } from 'react-native-mmkv';

import { useIsOnline } from '@/hooks/use-is-online';
import { accountStorage } from '@/storage';

import { RETRY_DELAY_MS } from './client';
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
    const [isUnitPending] = useMMKVBoolean(IS_PENDING_KEY, accountStorage);
    const serverUnit = useUser().data?.unit;
    const isOnline = useIsOnline();
    const { mutate, isPending: isSending, isError } = useUpdateUser();

    useEffect(() => {
        if (serverUnit && !isUnitPending) accountStorage.set(UNIT_KEY, serverUnit);
    }, [serverUnit, isUnitPending]);

    useEffect(() => {
        if (!isUnitPending || !isOnline || isSending) return;
        const clearPendingFlag = (): void => {
            if (accountStorage.getString(UNIT_KEY) === unit) accountStorage.remove(IS_PENDING_KEY);
        };
        const timer = setTimeout(
            () => mutate({ unit }, { onSuccess: clearPendingFlag }),
            isError ? RETRY_DELAY_MS : 0,
        );
        return () => clearTimeout(timer);
    }, [unit, isUnitPending, isOnline, isSending, isError, mutate]);
};
