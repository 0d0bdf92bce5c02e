import { FEET } from '@solemap/core';
import X from 'lucide-react-native/icons/x';
import { type FC, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type LayoutChangeEvent, useWindowDimensions, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { IconButton } from '@/components/buttons/icon-button';
import { AnimatedSolePair } from '@/components/charts/animated-sole-pair';
import { BalanceLabels } from '@/components/charts/balance-bar';
import { MAX_PINNED_FONT_SCALE, Text } from '@/components/primitives/text';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useAppTheme } from '@/hooks/use-app-theme';
import { useFormat } from '@/hooks/use-format';

import { dismissLiveSet, useLiveSetStore } from './live-set-store';
import type { LiveSet } from './use-live-set';

/** The count's font size, relative to the window's height. */
const COUNT_SIZE_RATIO = 0.15;
/** The size of `AnimatedSolePair` with its bar, relative to the height of a sole. */
const PAIR_RATIOS = { width: 0.9, height: 1.12 };
/** The mean width of a character of the balance labels, relative to their font size. */
const CHARACTER_WIDTH_RATIO = 0.58;

const styles = StyleSheet.create((theme) => ({
    view: {
        position: 'absolute',
        inset: 0,
        gap: theme.space(2),
        paddingTop: theme.space(2),
        paddingHorizontal: theme.size.screenPadding,
    },
    count: (fontSize: number) => ({ fontSize, lineHeight: Math.round(1.125 * fontSize) }),
    hideButton: { position: 'absolute', top: theme.space(3), right: theme.size.screenPadding },
    soles: { flex: 1, justifyContent: 'center' },
    pair: { position: 'absolute', inset: 0, justifyContent: 'flex-end' },
    notice: (isWarning: boolean) => ({
        alignSelf: 'center',
        paddingHorizontal: theme.space(5),
        paddingVertical: theme.space(3),
        borderRadius: theme.radius.tile,
        backgroundColor: isWarning ? theme.colors.warning : theme.colors.raised,
    }),
}));

const RepCount: FC = () => {
    const { formatNumber, formatRepsSoFar } = useFormat();
    const { height } = useWindowDimensions();
    const repCount = useLiveSetStore((state) => state.repCount);
    const isStalled = useLiveSetStore((state) => state.status === 'stalled');
    useAnnouncement(repCount > 0 ? formatNumber(repCount) : undefined);

    return (
        <View accessible>
            <Text
                isCentered
                isTabular
                testID="live-rep-count"
                variant="display"
                tone={isStalled ? 'muted' : 'default'}
                style={styles.count(Math.round(height * COUNT_SIZE_RATIO))}
            >
                {formatNumber(repCount)}
            </Text>
            <Text
                isCentered
                variant="heading"
                tone="muted"
                maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}
            >
                {formatRepsSoFar(repCount)}
            </Text>
        </View>
    );
};

const StatusNotice: FC<{ isStalled: boolean }> = ({ isStalled }) => {
    const { t } = useTranslation('liveSet');
    useAnnouncement(isStalled ? t('stalled.title') : undefined);
    const textProps = {
        isCentered: true,
        tone: isStalled ? 'onAccent' : 'default',
        maxFontSizeMultiplier: MAX_PINNED_FONT_SCALE,
    } as const;

    return (
        <View accessible role="status" style={styles.notice(isStalled)}>
            <Text {...textProps} variant={isStalled ? 'metric' : 'heading'}>
                {t(isStalled ? 'stalled.title' : 'ended')}
            </Text>
            {isStalled ? <Text {...textProps}>{t('stalled.description')}</Text> : null}
        </View>
    );
};

/** Fills the space that the texts leave. */
const LiveSoles: FC<LiveSet> = ({ frame }) => {
    const { t } = useTranslation('liveSet');
    const status = useLiveSetStore((state) => state.status);
    const [soleHeight, setSoleHeight] = useState(0);

    const handleLayout = ({ nativeEvent }: LayoutChangeEvent): void => {
        const { width, height } = nativeEvent.layout;
        setSoleHeight(Math.floor(Math.min(width / PAIR_RATIOS.width, height / PAIR_RATIOS.height)));
    };

    return (
        <View style={styles.soles} onLayout={handleLayout}>
            <View accessible role="img" aria-label={t('soles')} style={styles.pair}>
                {soleHeight > 0 ? (
                    <AnimatedSolePair frame={frame} height={soleHeight} surface="background" />
                ) : null}
            </View>
            {status === 'lifting' ? null : <StatusNotice isStalled={status === 'stalled'} />}
        </View>
    );
};

/** Takes the largest size at which both labels fit on one line, whatever their language. */
const LiveBalanceLabels: FC = () => {
    const { formatBalanceLabel } = useFormat();
    const { typography, size } = useAppTheme();
    const { width } = useWindowDimensions();
    const leftShare = useLiveSetStore((state) => state.leftShare);

    const characterCount = FEET.map((foot) => formatBalanceLabel(foot, 0.5)).join('').length;
    const maxFontSize = (width - 2 * size.screenPadding) / (characterCount * CHARACTER_WIDTH_RATIO);
    const variant = (['title', 'metric'] as const).find(
        (name) => typography[name].fontSize <= maxFontSize,
    );
    return <BalanceLabels leftShare={leftShare} variant={variant ?? 'heading'} maxFontScale={1} />;
};

export const LiveSetView: FC<LiveSet> = ({ frame }) => {
    const { t } = useTranslation('liveSet');
    return (
        <View testID="live-set" style={styles.view}>
            <RepCount />
            <LiveSoles frame={frame} />
            <LiveBalanceLabels />
            <View style={styles.hideButton}>
                <IconButton icon={X} label={t('hide')} onPress={dismissLiveSet} />
            </View>
        </View>
    );
};
