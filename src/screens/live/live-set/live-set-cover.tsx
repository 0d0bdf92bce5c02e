import type { FC, PropsWithChildren } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { LiveSetView } from './live-set-view';
import type { LiveSet } from './use-live-set';

const styles = StyleSheet.create({
    content: (isHidden: boolean) => ({ flex: 1, display: isHidden ? 'none' : 'flex' }),
});

/** Shows `liveSet` in place of `children`, which stay mounted and so keep their state. */
export const LiveSetCover: FC<PropsWithChildren<{ liveSet: LiveSet | null }>> = ({
    liveSet,
    children,
}) => (
    <>
        <View style={styles.content(liveSet !== null)}>{children}</View>
        {liveSet ? <LiveSetView frame={liveSet.frame} /> : null}
    </>
);
