import { screen, waitFor } from '@testing-library/react-native';

/** Retries `getElement` and the assertion together, so that no render can come between them. */
export const expectOnScreen = (getElement: () => unknown) =>
    waitFor(() => expect(getElement()).toBeOnTheScreen());

export const expectText = (text: string | RegExp) => expectOnScreen(() => screen.getByText(text));
