import type { FC } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Button, type ButtonProps } from './button';

const styles = StyleSheet.create((theme) => ({
    row: { flexDirection: 'row', flexWrap: 'wrap', gap: theme.space(2) },
    cell: { flexGrow: 1, minWidth: '40%', maxWidth: '100%' },
}));

/** Buttons side by side, which stack when their labels need the room. */
export const ButtonRow: FC<{ buttons: ButtonProps[] }> = ({ buttons }) => (
    <View style={styles.row}>
        {buttons.map((button) => (
            <View key={button.label} style={styles.cell}>
                <Button {...button} />
            </View>
        ))}
    </View>
);
