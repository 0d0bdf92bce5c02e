import { type Exercise, EXERCISES } from '@solemap/core';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceField } from './choice-field';

interface ExerciseFieldProps {
    value: Exercise | undefined;
    isOnCard?: boolean;
    onChange: (exercise: Exercise) => void;
}

export const ExerciseField: FC<ExerciseFieldProps> = (props) => {
    const { t } = useTranslation();

    return (
        <ChoiceField
            label={t('exercise')}
            options={EXERCISES.map((value) => ({ value, label: t(`mode.${value}`) }))}
            {...props}
        />
    );
};
