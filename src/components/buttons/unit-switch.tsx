import { UNITS } from '@solemap/core';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';

import { changeUnit, useUnit } from '@/queries/unit';

import { SegmentedControl } from './segmented-control';

export const UnitSwitch: FC<{ isOnCard?: boolean }> = ({ isOnCard }) => {
    const { t } = useTranslation();
    return (
        <SegmentedControl
            label={t('unit.label')}
            options={UNITS.map((unit) => ({ value: unit, label: unit }))}
            value={useUnit()}
            isOnCard={isOnCard}
            onChange={changeUnit}
        />
    );
};
