import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { ButtonRow } from '@/components/buttons/button-row';
import { InlineError } from '@/components/feedback/inline-error';

import { Dialog, type DialogProps } from './dialog';

const styles = StyleSheet.create((theme) => ({
    actions: { gap: theme.space(2), paddingBottom: theme.space(2) },
}));

interface FormDialogProps extends Pick<DialogProps, 'title' | 'onClose' | 'children'> {
    /** Replaces "Save". */
    submitLabel?: string;
    isSubmitting?: boolean;
    errorMessage?: string;
    onSubmit: () => void;
}

/** Open while it is mounted. Its buttons share a row, to fit above a small phone's keyboard. */
export const FormDialog: FC<FormDialogProps> = ({
    submitLabel,
    isSubmitting,
    errorMessage,
    onSubmit,
    ...dialogProps
}) => {
    const { t } = useTranslation();

    return (
        <Dialog
            {...dialogProps}
            isOpen
            isBusy={isSubmitting}
            actions={
                <View style={styles.actions}>
                    <InlineError message={errorMessage} />
                    <ButtonRow
                        buttons={[
                            {
                                variant: 'secondary',
                                label: t('action.cancel'),
                                disabled: isSubmitting,
                                onPress: dialogProps.onClose,
                            },
                            {
                                label: submitLabel ?? t('action.save'),
                                isLoading: isSubmitting,
                                onPress: onSubmit,
                            },
                        ]}
                    />
                </View>
            }
        />
    );
};
