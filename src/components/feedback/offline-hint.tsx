import type { FC } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_PINNED_FONT_SCALE, Text } from '@/components/primitives/text';
import { useIsOnline } from '@/hooks/use-is-online';

/** Says why the button above it is disabled. */
export const OfflineHint: FC = () => {
    const { t } = useTranslation();
    if (useIsOnline()) return null;
    return (
        <Text
            isCentered
            variant="caption"
            tone="muted"
            maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}
        >
            {t('offline.needsNetwork')}
        </Text>
    );
};
