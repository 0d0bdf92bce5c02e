import { focusManager } from '@tanstack/react-query';
import { act, renderHook } from '@testing-library/react-native';

import { useToday } from './use-today';

beforeEach(() => jest.useFakeTimers({ now: new Date(2027, 0, 7, 23, 59) }));
afterEach(() => jest.useRealTimers());

test('moves on at midnight', () => {
    const { result } = renderHook(useToday);
    expect(result.current).toBe('2027-01-07');

    act(() => jest.advanceTimersByTime(60_000));

    expect(result.current).toBe('2027-01-08');
});

test('moves on when the app resumes, although no timer ran while it was suspended', () => {
    const { result } = renderHook(useToday);
    act(() => focusManager.setFocused(false));
    jest.setSystemTime(new Date(2027, 0, 9, 8));

    act(() => focusManager.setFocused(true));

    expect(result.current).toBe('2027-01-09');
});
