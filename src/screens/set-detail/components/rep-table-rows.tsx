import { type CogDirection, NO_VALUE, type Point, type RepAnalysis } from '@solemap/core';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { Text as NativeText, View } from 'react-native';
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
const SHIFT_DECIMAL_COUNT = 2;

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
    // One style for all columns: in a browser, each new style rebuilds the whole sheet.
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

const CellText: FC<TextProps> = (props) => (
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
    direction?: CogDirection;
}

interface RepTableRowProps {
    rep: RepAnalysis;
    shift: Point | null;
    isCurrent: boolean;
    /** Without it, the row is not a button. */
    onSelect?: (repIndex: number) => void;
}

export const RepTableRow: FC<RepTableRowProps> = ({ rep, shift, isCurrent, onSelect }) => {
    const { t } = useTranslation('setDetail');
    const { formatNumber, formatPercent, formatSeconds } = useFormat();

    const createShiftCell = (
        axis: keyof Point,
        negative: CogDirection,
        positive: CogDirection,
    ): Cell => {
        if (!shift) return { text: NO_VALUE };
        const value = Number(shift[axis].toFixed(SHIFT_DECIMAL_COUNT));
        const text = formatNumber(Math.abs(value), SHIFT_DECIMAL_COUNT);
        return value === 0 ? { text } : { text, direction: value < 0 ? negative : positive };
    };
    const cells: Record<Column, Cell> = {
        heel: { text: formatPercent(rep.heelShare) },
        apShift: createShiftCell('y', 'heels', 'toes'),
        mlShift: createShiftCell('x', 'left', 'right'),
        duration: { text: formatSeconds(rep.durationMs) },
    };

    const spokenCells = COLUMNS.map((column) => {
        const { text, direction } = cells[column];
        const name = direction ? t(`cog.direction.${direction}`) : t(`table.${column}`);
        return `${name} ${text === NO_VALUE ? t('notMeasured') : text}`;
    });
    const rowProps = {
        'aria-label': `${t('rep', { index: rep.repIndex })}: ${spokenCells.join(', ')}`,
        testID: isCurrent ? 'current-rep-row' : 'rep-row',
        style: styles.row,
    };

    const content = (['rep', ...COLUMNS] as const).map((column) => {
        const { text, direction }: Cell =
            column === 'rep' ? { text: formatNumber(rep.repIndex) } : cells[column];
        const label = direction ? `${ARROWS[direction]}\u2009${text}` : text;
        return (
            <CellText key={column} isTabular style={styles.cell(column)}>
                {isCurrent ? <NativeText style={styles.current}>{label}</NativeText> : label}
            </CellText>
        );
    });

    return onSelect ? (
        <Pressable {...rowProps} onPress={() => onSelect(rep.repIndex)}>
            {content}
        </Pressable>
    ) : (
        <View {...rowProps} accessible role="group">
            {content}
        </View>
    );
};
