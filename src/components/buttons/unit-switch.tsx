import { UNITS } from '@solemap/core';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';

import { changeUnit, useUnit } from '@/queries/unit';

import { SegmentedControl } from './segmented-control';

export const UnitSwitch: FC<{ isOnCard?: boolean }> = ({ isOnCard }) => {
    const { t } = useTranslation();
    const unit = useUnit();
    return (
        <SegmentedControl
            label={t('unit.label')}
            options={UNITS.map((value) => ({ value, label: value }))}
            value={unit}
            isOnCard={isOnCard}
            onChange={changeUnit}
        />
    );
};
