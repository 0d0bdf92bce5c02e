import type { LucideIcon } from 'lucide-react-native';
import type { FC } from 'react';

import { useAppTheme } from '@/hooks/use-app-theme';

import { type Tone, TONE_COLORS } from './tone';

export type IconSource = LucideIcon;

interface IconProps {
    source: IconSource;
    size?: number;
    tone?: Tone;
}

/** Decorative: the control around it carries the accessible name. */
export const Icon: FC<IconProps> = ({ source: Source, size = 20, tone = 'default' }) => {
    const theme = useAppTheme();
    return <Source aria-hidden size={size} color={theme.colors[TONE_COLORS[tone]]} />;
};
