import type { SessionSet } from '@solemap/core';
import type { FC } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { BalanceBar } from './balance-bar';
import { Sole } from './sole';

const BAR_HEIGHT = { min: 4, soleHeightRatio: 0.05 };

const styles = StyleSheet.create({
    column: (gap: number) => ({ gap }),
    pair: { flexDirection: 'row' },
});

interface SolePairProps {
    shares: Pick<SessionSet, 'leftMeanShares' | 'rightMeanShares' | 'leftShare'>;
    /** Of the soles, without the bar. */
    height: number;
}

/** Both soles over a balance bar, without numbers, for a card or row whose text gives them. */
export const SolePair: FC<SolePairProps> = ({ shares, height }) => {
    const barHeight = Math.max(BAR_HEIGHT.min, Math.round(height * BAR_HEIGHT.soleHeightRatio));
    return (
        <View aria-hidden style={styles.column(barHeight)}>
            <View style={styles.pair}>
                <Sole foot="left" shares={shares.leftMeanShares} height={height} />
                <Sole foot="right" shares={shares.rightMeanShares} height={height} />
            </View>
            <BalanceBar leftShare={shares.leftShare} height={barHeight} />
        </View>
    );
};
