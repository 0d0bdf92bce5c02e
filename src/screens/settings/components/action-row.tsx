import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { FC, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/layout/list-row';
import { Icon, type IconSource } from '@/components/primitives/icon';
import type { Tone } from '@/components/primitives/tone';
import { useIsOnline } from '@/hooks/use-is-online';

const CHEVRON = <Icon source={ChevronRight} tone="muted" />;

interface ActionRowProps {
    icon: IconSource;
    title: string;
    description?: string;
    tone?: Tone;
    /** Replaces the chevron. */
    trailing?: ReactNode;
    /** Offline, the row is disabled and says why. */
    needsNetwork?: boolean;
    onPress: () => void;
}

export const ActionRow: FC<ActionRowProps> = ({
    icon,
    description,
    tone,
    trailing = CHEVRON,
    needsNetwork = false,
    ...props
}) => {
    const { t } = useTranslation();
    const isDisabled = !useIsOnline() && needsNetwork;
    return (
        <ListRow
            description={isDisabled ? t('offline.needsNetwork') : description}
            tone={tone}
            leading={<Icon source={icon} tone={tone ?? 'muted'} />}
            trailing={trailing}
            disabled={isDisabled}
            {...props}
        />
    );
};
