import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { FC, PropsWithChildren } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { IconButton } from './icon-button';

const styles = StyleSheet.create((theme) => ({
    row: { flexDirection: 'row', alignItems: 'center', gap: theme.space(1) },
    content: { flex: 1 },
}));

interface PagerRowProps extends PropsWithChildren {
    previousLabel: string;
    nextLabel: string;
    isFirst?: boolean;
    isLast: boolean;
    onStep: (direction: 1 | -1) => void;
}

/** `children` between a previous and a next button, on a card. */
export const PagerRow: FC<PagerRowProps> = ({
    previousLabel,
    nextLabel,
    isFirst,
    isLast,
    onStep,
    children,
}) => (
    <View style={styles.row}>
        <IconButton
            icon={ChevronLeft}
            variant="onCard"
            label={previousLabel}
            disabled={isFirst}
            onPress={() => onStep(-1)}
        />
        <View style={styles.content}>{children}</View>
        <IconButton
            icon={ChevronRight}
            variant="onCard"
            label={nextLabel}
            disabled={isLast}
            onPress={() => onStep(1)}
        />
    </View>
);
