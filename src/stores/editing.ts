import { useEffect, useId } from 'react';
import { Keyboard } from 'react-native';
import { create } from 'zustand';

const useEditedFieldId = create<string | null>(() => null);

export const useIsEditingField = (): boolean => useEditedFieldId((id) => id !== null);

export const useEditingRegistration = (isFocused: boolean): void => {
    const fieldId = useId();

    useEffect(() => {
        if (!isFocused) return;
        const startEditing = (): void => useEditedFieldId.setState(fieldId);
        const stopEditing = (): void =>
            useEditedFieldId.setState((id) => (id === fieldId ? null : id));

        startEditing();
        // Android's back button hides the keyboard and leaves the field focused.
        const subscriptions = [
            Keyboard.addListener('keyboardDidShow', startEditing),
            Keyboard.addListener('keyboardDidHide', stopEditing),
        ];
        return () => {
            subscriptions.forEach((subscription) => subscription.remove());
            stopEditing();
        };
    }, [isFocused, fieldId]);
};
