import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ComponentProps, FC } from 'react';

import { ListRow } from '@/components/layout/list-row';
import { Icon, type IconSource } from '@/components/primitives/icon';

interface ActionRowProps extends ComponentProps<typeof ListRow> {
    icon: IconSource;
}

export const ActionRow: FC<ActionRowProps> = ({ icon, ...props }) => (
    <ListRow
        leading={<Icon source={icon} tone={props.tone ?? 'muted'} />}
        trailing={<Icon source={ChevronRight} tone="muted" />}
        {...props}
    />
);
