import type { Pairing } from '@solemap/core';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Button } from '@/components/buttons/button';
import { InlineError } from '@/components/feedback/inline-error';
import { useFormat } from '@/hooks/use-format';
import { useIsOnline } from '@/hooks/use-is-online';
import { usePairingStore } from '@/stores/pairing';

import { useChangeLoad } from '../hooks/use-change-load';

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

/** Reports a failed load change. The stepper has by then reverted to `pairing.loadKg`. */
export const LoadError: FC<{ pairing: Pairing }> = ({ pairing }) => {
    const { t } = useTranslation(['live', 'common']);
    const { formatMass } = useFormat();
    const isOnline = useIsOnline();
    const failedLoad = usePairingStore((state) => state.failedLoad);
    const changeLoad = useChangeLoad(pairing.id);

    if (pairing.state !== 'active' || failedLoad?.pairingId !== pairing.id) return null;
    // The server stored the load, and only its response was lost.
    if (failedLoad.loadKg === pairing.loadKg) return null;

    return (
        <View style={styles.row}>
            <View style={styles.message}>
                <InlineError message={t('load.failed', { load: formatMass(failedLoad.loadKg) })} />
            </View>
            <Button
                variant="plain"
                label={t('common:action.retry')}
                disabled={!isOnline}
                onPress={() => changeLoad(failedLoad.loadKg)}
            />
        </View>
    );
};
