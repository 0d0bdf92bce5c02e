import { getSessionStart, joinFacts, sumTotals, type TrainingSession } from '@solemap/core';
import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Trash from 'lucide-react-native/icons/trash';
import { type FC, type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { StyleSheet } from 'react-native-unistyles';

import { SolePair } from '@/components/charts/sole-pair';
import { ListRow } from '@/components/layout/list-row';
import { Icon } from '@/components/primitives/icon';
import { Pressable } from '@/components/primitives/pressable';
import { useAppTheme } from '@/hooks/use-app-theme';
import { useFormat } from '@/hooks/use-format';

const SOLE_HEIGHT = 56;
/** Larger text needs the chevron's width to keep a volume on one line. */
const MAX_CHEVRON_FONT_SCALE = 1.3;

const styles = StyleSheet.create((theme) => ({
    card: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: theme.space(2),
        padding: theme.space(2),
        paddingLeft: theme.space(4),
        backgroundColor: theme.colors.card,
    },
    row: { flex: 1 },
    deleteButton: {
        width: theme.size.touchTarget,
        height: theme.size.touchTarget,
        alignItems: 'center',
        justifyContent: 'center',
        borderLeftWidth: 1,
        borderLeftColor: theme.colors.line,
    },
    swipeAction: {
        width: theme.space(22),
        alignItems: 'center',
        justifyContent: 'center',
        backgroundColor: theme.colors.danger,
    },
}));

const renderSwipeAction = (): ReactNode => (
    <View style={styles.swipeAction}>
        <Icon source={Trash} size={24} tone="inverse" />
    </View>
);

interface SessionRowProps {
    session: TrainingSession;
    canDelete: boolean;
    onDelete: () => void;
}

/** Opens its session. A swipe, the button and a screen reader's action each call `onDelete`. */
export const SessionRow: FC<SessionRowProps> = ({ session, canDelete, onDelete }) => {
    const { t } = useTranslation(['common', 'history']);
    const theme = useAppTheme();
    const { fontScale } = useWindowDimensions();
    const { formatSessionTitle, formatTime, formatVolumeOrReps } = useFormat();
    const swipeableRef = useRef<SwipeableMethods>(null);
    // In a browser, the end of a swipe is also a press on the row.
    const isSwipingRef = useRef(false);

    const sessionTotals = sumTotals(session.sets);
    const { setCount } = sessionTotals;
    const title = formatSessionTitle(session);
    const time = formatTime(getSessionStart(session));
    const totals = joinFacts(
        t('count.sets', { count: setCount }),
        formatVolumeOrReps(sessionTotals),
    );

    return (
        <Swipeable
            ref={swipeableRef}
            enabled={canDelete}
            overshootRight={false}
            containerStyle={{ borderRadius: theme.radius.card }}
            renderRightActions={renderSwipeAction}
            onSwipeableOpenStartDrag={() => (isSwipingRef.current = true)}
            onSwipeableWillOpen={onDelete}
            onSwipeableOpen={() => swipeableRef.current?.close()}
            onSwipeableClose={() => (isSwipingRef.current = false)}
        >
            <View style={styles.card}>
                <View style={styles.row}>
                    <ListRow
                        aria-label={joinFacts(title, totals, time, session.kioskName)}
                        accessibilityActions={
                            canDelete
                                ? [{ name: 'delete', label: t('history:deletion.action') }]
                                : []
                        }
                        overline={joinFacts(time, session.kioskName)}
                        title={title}
                        description={totals}
                        leading={
                            <SolePair shares={session.sets[setCount - 1]} height={SOLE_HEIGHT} />
                        }
                        trailing={
                            fontScale <= MAX_CHEVRON_FONT_SCALE && (
                                <Icon source={ChevronRight} tone="muted" />
                            )
                        }
                        onAccessibilityAction={({ nativeEvent }) => {
                            if (nativeEvent.actionName === 'delete') onDelete();
                        }}
                        onPress={() => {
                            if (!isSwipingRef.current) router.navigate(`/sessions/${session.id}`);
                        }}
                    />
                </View>
                <Pressable
                    aria-label={t('history:deletion.rowAction', {
                        session: joinFacts(title, time),
                    })}
                    disabled={!canDelete}
                    style={styles.deleteButton}
                    onPress={onDelete}
                >
                    <Icon source={Trash} size={18} tone="muted" />
                </Pressable>
            </View>
        </Swipeable>
    );
};
