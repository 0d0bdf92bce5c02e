import { useWindowDimensions } from 'react-native';

import { useAppTheme } from './use-app-theme';

/** The content width of a card, known before layout so that the charts are in the first frame. */
export const useCardWidth = (): number => {
    const theme = useAppTheme();
    return useWindowDimensions().width - 2 * (theme.size.screenPadding + theme.space(5));
};
