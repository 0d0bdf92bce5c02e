import type { FC, PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

const styles = StyleSheet.create({
    placeholder: { opacity: 0 },
    content: { position: 'absolute', inset: 0, _web: { contain: 'size layout' } },
});

interface LayoutBoundaryProps extends PropsWithChildren {
    height?: number;
    /** Sets the height instead, and is not shown. For text, whose size the user chooses. */
    placeholder?: ReactNode;
}

/** A full-width box whose size ignores its children, so that their changes move nothing else. */
export const LayoutBoundary: FC<LayoutBoundaryProps> = ({ height, placeholder, children }) => (
    <View style={{ height }}>
        <View aria-hidden style={styles.placeholder}>
            {placeholder}
        </View>
        <View style={styles.content}>{children}</View>
    </View>
);
