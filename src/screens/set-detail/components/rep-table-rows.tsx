import {
    COG_DECIMAL_COUNT,
    type CogDirection,
    getShiftDirection,
    NO_VALUE,
    type Point,
    type RepAnalysis,
    type RepSpan,
} from '@solemap/core';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Pressable } from '@/components/primitives/pressable';
import { Text, type TextProps } from '@/components/primitives/text';
import { useFormat } from '@/hooks/use-format';

import { MAX_COLUMN_FONT_SCALE } from '../layout';
import { ExplainButton } from './explain-button';

const COLUMNS = ['heel', 'apShift', 'mlShift', 'duration'] as const;
type Column = (typeof COLUMNS)[number];

const COLUMN_FLEX: Record<Column | 'rep', number> = {
    rep: 3.3,
    heel: 4.4,
    apShift: 7.8,
    mlShift: 5.8,
    duration: 4.7,
};
const ARROWS: Record<CogDirection, string> = { toes: '↑', heels: '↓', left: '←', right: '→' };

const styles = StyleSheet.create((theme) => ({
    row: {
        flexDirection: 'row',
        alignItems: 'center',
        minHeight: theme.size.touchTarget,
        marginHorizontal: -theme.space(3),
        paddingHorizontal: theme.space(3),
        borderRadius: theme.radius.field,
    },
    cell: (column: Column | 'rep') => ({
        flex: COLUMN_FLEX[column],
        textAlign: column === 'rep' ? 'left' : 'right',
    }),
    excluded: { flex: 1, textDecorationLine: 'line-through' },
    current: { color: theme.colors.accentText, fontWeight: '700' },
    headerButton: (column: Column) => ({
        flex: COLUMN_FLEX[column],
        justifyContent: 'center',
        minHeight: theme.size.touchTarget,
    }),
    headerLabel: {
        textAlign: 'right',
        textDecorationLine: 'underline',
        textDecorationStyle: 'dotted',
    },
}));

export const CellText: FC<TextProps> = (props) => (
    <Text
        adjustsFontSizeToFit
        numberOfLines={1}
        variant="caption"
        maxFontSizeMultiplier={MAX_COLUMN_FONT_SCALE}
        {...props}
    />
);

export const RepTableHeader: FC = () => {
    const { t } = useTranslation('setDetail');
    return (
        <View style={styles.row}>
            <CellText tone="muted" style={styles.cell('rep')}>
                {t('table.rep')}
            </CellText>
            {COLUMNS.map((column) => (
                <ExplainButton
                    key={column}
                    title={t(`table.${column}`)}
                    explanation={t(`explanation.${column}`)}
                    style={styles.headerButton(column)}
                >
                    <CellText tone="muted" style={styles.headerLabel}>
                        {t(`table.${column}`)}
                    </CellText>
                </ExplainButton>
            ))}
        </View>
    );
};

interface Cell {
    text: string;
    direction?: CogDirection | null;
}

interface RepTableRowProps {
    rep: RepSpan;
    /** `undefined` for an excluded rep. */
    analysis: RepAnalysis | undefined;
    shift: Point | null | undefined;
    isCurrent: boolean;
    /** Without it, the row is not a button. */
    onSelect?: (rep: RepSpan) => void;
}

export const RepTableRow: FC<RepTableRowProps> = ({
    rep,
    analysis,
    shift,
    isCurrent,
    onSelect,
}) => {
    const { t } = useTranslation('setDetail');
    const { formatNumber, formatPercent, formatSeconds } = useFormat();

    const createShiftCell = (axis: keyof Point): Cell =>
        shift
            ? {
                  text: formatNumber(Math.abs(shift[axis]), COG_DECIMAL_COUNT),
                  direction: getShiftDirection(shift, axis),
              }
            : { text: NO_VALUE };
    const cells: Record<Column | 'rep', Cell> = {
        rep: { text: formatNumber(rep.repIndex) },
        heel: { text: formatPercent(analysis?.heelShare ?? null) },
        apShift: createShiftCell('y'),
        mlShift: createShiftCell('x'),
        duration: { text: formatSeconds(analysis?.durationMs ?? null) },
    };

    const spokenCells = COLUMNS.map((column) => {
        const { text, direction } = cells[column];
        const name = direction ? t(`cog.direction.${direction}`) : t(`table.${column}`);
        return `${name} ${text === NO_VALUE ? t('notMeasured') : text}`;
    });
    const description = analysis ? spokenCells.join(', ') : t('exclusion.label');
    const rowProps = {
        'aria-label': `${t('rep', { index: rep.repIndex })}: ${description}`,
        testID: isCurrent ? 'current-rep-row' : 'rep-row',
        style: styles.row,
    };

    const currentStyle = isCurrent && styles.current;
    const content = analysis ? (
        (['rep', ...COLUMNS] as const).map((column) => {
            const { text, direction } = cells[column];
            return (
                <CellText key={column} isTabular style={[styles.cell(column), currentStyle]}>
                    {direction ? `${ARROWS[direction]}\u2009${text}` : text}
                </CellText>
            );
        })
    ) : (
        <>
            <CellText isTabular tone="muted" style={[styles.excluded, currentStyle]}>
                {cells.rep.text}
            </CellText>
            <CellText tone="muted" style={currentStyle}>
                {description}
            </CellText>
        </>
    );

    return onSelect ? (
        <Pressable {...rowProps} onPress={() => onSelect(rep)}>
            {content}
        </Pressable>
    ) : (
        <View {...rowProps} accessible role="group">
            {content}
        </View>
    );
};
