import { useAppTheme } from '@/hooks/use-app-theme';

import type { TrendChart } from '../trend-series';

/** A zone keeps the color that it has in the graph of a set. */
export const useChartColor = ({ metric }: TrendChart): string => {
    const { colors } = useAppTheme();
    return metric === 'toe' || metric === 'heel' ? colors.zone[metric] : colors.accentText;
};
