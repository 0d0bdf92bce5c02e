import { useEffect, useState } from 'react';

import { deviceStorage } from '@/storage';

const STORAGE_KEY = 'hasSeenSetGuide';

/** The guide starts open for the first set that is opened on this phone. */
export const useGuide = (): [isOpen: boolean, setIsOpen: (isOpen: boolean) => void] => {
    const state = useState(() => !deviceStorage.getBoolean(STORAGE_KEY));
    useEffect(() => deviceStorage.set(STORAGE_KEY, true), []);
    return state;
};
