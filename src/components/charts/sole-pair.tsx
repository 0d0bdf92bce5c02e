import type { SessionSet } from '@solemap/core';
import type { FC } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Sole } from './sole';

const styles = StyleSheet.create({
    pair: { flexDirection: 'row' },
});

interface SolePairProps {
    shares: Pick<SessionSet, 'leftMeanShares' | 'rightMeanShares'>;
    height: number;
}

/** Both soles without numbers, for a card or row whose text says what they show. */
export const SolePair: FC<SolePairProps> = ({ shares, height }) => (
    <View aria-hidden style={styles.pair}>
        <Sole foot="left" shares={shares.leftMeanShares} height={height} />
        <Sole foot="right" shares={shares.rightMeanShares} height={height} />
    </View>
);
