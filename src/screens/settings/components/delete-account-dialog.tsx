import { ERASURE_DELAY_DAYS } from '@solemap/core';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { ConfirmDialog } from '@/components/overlays/confirm-dialog';
import { Text } from '@/components/primitives/text';
import { useRequestDeletion } from '@/queries/auth';

const STEPS = ['signOut', 'gracePeriod', 'erasure'] as const;

const styles = StyleSheet.create((theme) => ({
    step: (isFinal: boolean) => ({
        paddingLeft: theme.space(3),
        borderLeftWidth: 2,
        borderLeftColor: isFinal ? theme.colors.danger : theme.colors.line,
    }),
}));

const DeletionStep: FC<{ step: (typeof STEPS)[number] }> = ({ step }) => {
    const { t } = useTranslation('settings');
    return (
        <View accessible style={styles.step(step === 'erasure')}>
            <Text variant="strong">
                {t(`deletion.${step}.title`, { dayCount: ERASURE_DELAY_DAYS })}
            </Text>
            <Text tone="muted">{t(`deletion.${step}.description`)}</Text>
        </View>
    );
};

export const DeleteAccountDialog: FC<{ isOpen: boolean; onClose: () => void }> = (props) => {
    const { t } = useTranslation('settings');
    const requestDeletion = useRequestDeletion();

    return (
        <ConfirmDialog
            {...props}
            isDestructive
            title={t('deletion.confirmTitle')}
            confirmLabel={t('deletion.confirm')}
            mutation={requestDeletion}
            onConfirm={() => requestDeletion.mutate()}
        >
            {STEPS.map((step) => (
                <DeletionStep key={step} step={step} />
            ))}
        </ConfirmDialog>
    );
};
