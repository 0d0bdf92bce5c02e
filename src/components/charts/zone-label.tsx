import { type Foot, getLabelAnchor, SOLE_HEIGHT, type ZoneName } from '@solemap/core';
import type { FC, PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { useAppTheme } from '@/hooks/use-app-theme';

/** In the units of the sole's box, like the font sizes. */
const LABEL_WIDTH = 90;
const WIDE_FONT_SIZES = { value: 21, name: 12 };
const NARROW_FONT_SIZES = { value: 14, name: 10 };
const FONT_SIZES = {
    toe: WIDE_FONT_SIZES,
    heel: WIDE_FONT_SIZES,
    inner: NARROW_FONT_SIZES,
    outer: NARROW_FONT_SIZES,
};

const styles = StyleSheet.create((theme) => ({
    label: (foot: Foot, zone: ZoneName, scale: number) => {
        const { x, y } = getLabelAnchor(foot, zone);
        return {
            position: 'absolute',
            top: y * scale,
            left: (x - LABEL_WIDTH / 2) * scale,
            width: LABEL_WIDTH * scale,
        };
    },
    line: (fontSize: number, isBold: boolean, color: string) => ({
        color,
        fontFamily: theme.fontFamily,
        fontSize,
        fontWeight: isBold ? '700' : '500',
        lineHeight: fontSize * 1.2,
        textAlign: 'center',
    }),
}));

interface LabelLineProps extends PropsWithChildren {
    fontSize: number;
    color: string;
    isBold?: boolean;
}

const LabelLine: FC<LabelLineProps> = ({ fontSize, color, isBold = false, children }) => (
    <Text allowFontScaling={false} style={styles.line(fontSize, isBold, color)}>
        {children}
    </Text>
);

interface ZoneLabelProps extends PropsWithChildren {
    foot: Foot;
    zone: ZoneName;
    soleHeight: number;
    color: string;
}

/** A value above the zone's name, laid over a sole. */
export const ZoneLabel: FC<ZoneLabelProps> = ({ foot, zone, soleHeight, color, children }) => {
    const { t } = useTranslation();
    const scale = soleHeight / SOLE_HEIGHT;
    return (
        <View style={styles.label(foot, zone, scale)}>
            <LabelLine isBold fontSize={FONT_SIZES[zone].value * scale} color={color}>
                {children}
            </LabelLine>
            <LabelLine fontSize={FONT_SIZES[zone].name * scale} color={color}>
                {t(`zone.${zone}`)}
            </LabelLine>
        </View>
    );
};

export const FootOffLabel: FC<{ foot: Foot; soleHeight: number }> = ({ foot, soleHeight }) => {
    const { t } = useTranslation();
    const { colors } = useAppTheme();
    const scale = soleHeight / SOLE_HEIGHT;
    return (
        <View style={styles.label(foot, 'toe', scale)}>
            <LabelLine isBold fontSize={NARROW_FONT_SIZES.value * scale} color={colors.text}>
                {t('foot.off')}
            </LabelLine>
        </View>
    );
};
