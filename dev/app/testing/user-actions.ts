import { fireEvent, screen, userEvent } from '@testing-library/react-native';

/** Replaces the text of each field, given by its label. */
export const fillFields = async (texts: Record<string, string>) => {
    for (const [label, text] of Object.entries(texts)) {
        fireEvent.changeText(await screen.findByLabelText(label), text);
    }
};

export const pressButton = async (name: string | RegExp) =>
    userEvent.press(await screen.findByRole('button', { name }));

export const selectOption = async (name: string | RegExp) =>
    userEvent.press(await screen.findByRole('radio', { name }));
