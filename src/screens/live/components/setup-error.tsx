import type { Pairing } from '@solemap/core';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { includesChanges } from '@/api/lost-response';
import { Button } from '@/components/buttons/button';
import { InlineError } from '@/components/feedback/inline-error';
import { useIsOnline } from '@/hooks/use-is-online';
import { usePairingStore } from '@/stores/pairing';

import { useChangeSetup, useDescribeFailure } from '../hooks/use-change-setup';

const styles = StyleSheet.create((theme) => ({
    row: {
        flexDirection: 'row',
        alignItems: 'center',
        padding: theme.space(2),
        borderRadius: theme.radius.tile,
        backgroundColor: theme.colors.card,
    },
    message: { flex: 1 },
}));

/** Reports a failed change. The controls have by then reverted to the values of `pairing`. */
export const SetupError: FC<{ pairing: Pairing }> = ({ pairing }) => {
    const { t } = useTranslation();
    const describeFailure = useDescribeFailure();
    const isOnline = useIsOnline();
    const failedSetup = usePairingStore((state) => state.failedSetup);
    const changeSetup = useChangeSetup(pairing.id);

    if (pairing.state !== 'active' || failedSetup?.pairingId !== pairing.id) return null;
    // The server stored the changes, and only its response was lost.
    if (includesChanges(pairing, failedSetup.changes)) return null;

    return (
        <View style={styles.row}>
            <View style={styles.message}>
                <InlineError message={describeFailure(failedSetup.changes)} />
            </View>
            <Button
                variant="plain"
                label={t('action.retry')}
                disabled={!isOnline}
                onPress={() => changeSetup(failedSetup.changes)}
            />
        </View>
    );
};
