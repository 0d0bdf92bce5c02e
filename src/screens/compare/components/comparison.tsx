import { findMainDifference, type SessionSet } from '@solemap/core';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native-unistyles';

import { Heading } from '@/components/primitives/heading';
import { useFormat } from '@/hooks/use-format';

import { createSetPair } from '../set-pair';
import { CogCard } from './cog-card';
import { NumbersCard } from './numbers-card';
import { PickSetButton } from './pick-set-button';
import { SolesCard } from './soles-card';
import { ZoneChangeCard } from './zone-change-card';

const styles = StyleSheet.create((theme) => ({
    headline: { paddingHorizontal: theme.space(2), paddingVertical: theme.space(1) },
}));

export const Comparison: FC<{ set: SessionSet; otherSet: SessionSet }> = ({ set, otherSet }) => {
    const { t } = useTranslation(['compare', 'common']);
    const { formatPercent } = useFormat();
    const sets = createSetPair(otherSet, set);

    const getHeadline = (): string => {
        if (set.leftShare === null || otherSet.leftShare === null) return t('headline.noLoad');
        const mainDifference = findMainDifference(sets.later, sets.earlier);
        if (!mainDifference) return t('headline.none');
        const { metric, foot, difference, value, referenceValue } = mainDifference;
        const label = t(`common:share.${metric}`);
        return t(difference > 0 ? 'headline.increase' : 'headline.decrease', {
            metric: foot ? t(`headline.${foot}Share`, { metric: label }) : label,
            earlier: formatPercent(referenceValue),
            later: formatPercent(value),
        });
    };

    return (
        <>
            <Heading isCentered variant="metric" style={styles.headline}>
                {getHeadline()}
            </Heading>
            <SolesCard sets={sets} />
            <PickSetButton setId={set.id} variant="secondary" label={t('chooseAnother')} />
            <ZoneChangeCard sets={sets} />
            <CogCard sets={sets} />
            <NumbersCard sets={sets} />
        </>
    );
};
