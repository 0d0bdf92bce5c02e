import type { FC, PropsWithChildren } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { LiveSetView } from './live-set-view';
import type { LiveSet } from './use-live-set';

const styles = StyleSheet.create({
    content: { flex: 1 },
    // Under `display: 'none'`, iOS and browsers would ignore the scroll to an arriving result.
    hidden: { opacity: 0, pointerEvents: 'none', _web: { visibility: 'hidden' } },
});

/** Shows `liveSet` in place of `children`, which stay mounted and so keep their state. */
export const LiveSetCover: FC<PropsWithChildren<{ liveSet: LiveSet | null }>> = ({
    liveSet,
    children,
}) => (
    <View style={styles.content}>
        <View
            collapsable={false}
            aria-hidden={liveSet !== null}
            style={[styles.content, liveSet !== null && styles.hidden]}
        >
            {children}
        </View>
        {liveSet ? <LiveSetView frame={liveSet.frame} /> : null}
    </View>
);
