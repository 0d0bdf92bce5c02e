import { findSuggestedLoadKg, type SessionSet } from '@solemap/core';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Card } from '@/components/primitives/card';
import { Text } from '@/components/primitives/text';
import { useFormat } from '@/hooks/use-format';

import { SetUpdateButton } from './set-update-button';

const styles = StyleSheet.create((theme) => ({
    card: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        gap: theme.space(2),
        paddingVertical: theme.space(3),
        paddingRight: theme.space(3),
    },
    // With less width than this beside the button, the button moves under the title.
    title: (fontScale: number) => ({ flexGrow: 1, flexBasis: theme.space(26) * fontScale }),
}));

interface MeasuredLoadNoticeProps {
    set: SessionSet;
    sessionId: string;
    onApplied?: (loadKg: number) => void;
}

/** Offers the load that the platform weighed. Renders nothing if it is close to the entered one. */
export const MeasuredLoadNotice: FC<MeasuredLoadNoticeProps> = ({ set, sessionId, onApplied }) => {
    const { t } = useTranslation('setDetail');
    const { formatMass, unit } = useFormat();
    const { fontScale } = useWindowDimensions();
    const loadKg = findSuggestedLoadKg(set, unit);
    if (loadKg === null) return null;

    const values = { load: formatMass(loadKg) };
    return (
        <Card testID="measured-load" style={styles.card}>
            <Text variant="label" style={styles.title(fontScale)}>
                {t('measuredLoad.title', values)}
            </Text>
            <SetUpdateButton
                set={set}
                sessionId={sessionId}
                changes={{ loadKg }}
                variant="accent"
                label={t('measuredLoad.apply', values)}
                successMessage={t('measuredLoad.applied', values)}
                onSaved={() => onApplied?.(loadKg)}
            />
        </Card>
    );
};
