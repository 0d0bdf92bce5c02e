import { findSuggestedLoadKg, type SessionSet } from '@solemap/core';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/primitives/card';
import { Text } from '@/components/primitives/text';
import { useFormat } from '@/hooks/use-format';

import { SetUpdateButton } from './set-update-button';

/** Offers the load that the platform weighed. Renders nothing if it is close to the entered one. */
export const MeasuredLoadNotice: FC<{ set: SessionSet; sessionId: string }> = ({
    set,
    sessionId,
}) => {
    const { t } = useTranslation('setDetail');
    const { formatMass, unit } = useFormat();
    const loadKg = findSuggestedLoadKg(set, unit);
    if (loadKg === null) return null;

    const values = { load: formatMass(loadKg) };
    return (
        <Card testID="measured-load">
            <Text isCentered variant="strong">
                {t('measuredLoad.title', values)}
            </Text>
            <SetUpdateButton
                set={set}
                sessionId={sessionId}
                changes={{ loadKg }}
                variant="accent"
                label={t('measuredLoad.apply', values)}
                successMessage={t('measuredLoad.applied', values)}
            />
        </Card>
    );
};
