import { zodResolver } from '@hookform/resolvers/zod';
import type { FC } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import * as z from 'zod';

import { ButtonRow } from '@/components/buttons/button-row';
import { MassField } from '@/components/forms/mass-field';
import { useMassSchemas } from '@/components/forms/use-mass-schemas';
import { Dialog } from '@/components/overlays/dialog';

const styles = StyleSheet.create((theme) => ({
    actions: { paddingBottom: theme.space(2) },
}));

interface LoadDialogProps {
    loadKg: number;
    onSubmit: (loadKg: number) => void;
    onClose: () => void;
}

export const LoadDialog: FC<LoadDialogProps> = ({ loadKg, onSubmit, onClose }) => {
    const { t } = useTranslation(['live', 'common']);
    const { loadSchema } = useMassSchemas();
    const { control, handleSubmit } = useForm({
        resolver: zodResolver(z.object({ loadKg: loadSchema })),
        defaultValues: { loadKg: { kg: loadKg } },
    });
    const submitForm = handleSubmit((values) => {
        onSubmit(values.loadKg);
        onClose();
    });

    // The buttons share a row, which leaves room for the field above a small phone's keyboard.
    return (
        <Dialog
            isOpen
            title={t('load.label')}
            onClose={onClose}
            actions={
                <View style={styles.actions}>
                    <ButtonRow
                        buttons={[
                            {
                                variant: 'secondary',
                                label: t('common:action.cancel'),
                                onPress: onClose,
                            },
                            { label: t('common:action.save'), onPress: submitForm },
                        ]}
                    />
                </View>
            }
        >
            <MassField
                autoFocus
                control={control}
                name="loadKg"
                kind="load"
                onSubmitEditing={() => void submitForm()}
            />
        </Dialog>
    );
};
