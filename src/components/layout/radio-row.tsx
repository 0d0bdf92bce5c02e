import Check from 'lucide-react-native/icons/check';
import type { FC } from 'react';

import { Icon } from '@/components/primitives/icon';

import { ListRow } from './list-row';

interface RadioRowProps {
    title: string;
    description?: string;
    isSelected: boolean;
    onPress: () => void;
}

export const RadioRow: FC<RadioRowProps> = ({ isSelected, ...props }) => (
    <ListRow
        role="radio"
        aria-checked={isSelected}
        trailing={isSelected && <Icon source={Check} tone="accent" />}
        {...props}
    />
);
