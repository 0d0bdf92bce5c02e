import {
    EXERCISES,
    getSetVolumeKg,
    MAX_REP_COUNT,
    type SetSummary,
    toSessionSet,
    updateSetRequestSchema,
} from '@solemap/core';
import { type FC, useState } from 'react';
import { Controller, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/feedback/show-toast';
import { ChoiceField } from '@/components/forms/choice-field';
import { ExerciseField } from '@/components/forms/exercise-field';
import { FieldFrame } from '@/components/forms/field-frame';
import { MassField } from '@/components/forms/mass-field';
import { pickChanges } from '@/components/forms/pick-changes';
import { SaveForm } from '@/components/forms/save-form';
import { useMassSchemas } from '@/components/forms/use-mass-schemas';
import { useMutationForm } from '@/components/forms/use-mutation-form';
import { Card } from '@/components/primitives/card';
import { SetPreview } from '@/components/sets/set-preview';
import { TagPicker } from '@/components/tags/tag-picker';
import { useFormat } from '@/hooks/use-format';
import { useUpdateSet } from '@/queries/sets';

import { CountedRepsField, MissedRepsField } from './rep-fields';

export const EditSetForm: FC<{ summary: SetSummary }> = ({ summary }) => {
    const { t } = useTranslation(['setActions', 'tags', 'common']);
    const { formatMass } = useFormat();
    const set = toSessionSet(summary);
    const repIndexes = summary.repBoundaries.map(({ repIndex }) => repIndex);
    const [initialSet] = useState(set);
    const { loadSchema } = useMassSchemas(initialSet.loadKg);
    const mutation = useUpdateSet({ sessionId: summary.sessionId, set });

    const form = useMutationForm({
        schema: updateSetRequestSchema
            .required()
            .partial({ exercise: true, tags: true })
            .extend({ loadKg: loadSchema })
            .transform((values) => pickChanges(values, initialSet)),
        defaultValues: {
            loadKg: { kg: initialSet.loadKg },
            // An exercise that only a newer server knows is not sent back.
            exercise: EXERCISES.find((exercise) => exercise === initialSet.exercise),
            isWarmup: initialSet.isWarmup,
            isExcludedFromTrends: initialSet.isExcludedFromTrends,
            excludedRepIndexes: initialSet.excludedRepIndexes,
            missedRepCount: initialSet.missedRepCount,
        },
        mutation,
        onSuccess: (_, changes) => {
            if (Object.keys(changes).length > 0) showToast(t('edit.saved'));
        },
    });
    const { control } = form;
    const { data: loadKg } = loadSchema.safeParse(useWatch({ control, name: 'loadKg' }));
    const [excludedRepIndexes, missedRepCount] = useWatch({
        control,
        name: ['excludedRepIndexes', 'missedRepCount'],
    });
    const reps = repIndexes.length - excludedRepIndexes.length + missedRepCount;
    const volumeKg = loadKg === undefined ? null : getSetVolumeKg({ loadKg, reps });

    return (
        <SaveForm form={form} mutation={mutation}>
            <Card>
                <SetPreview set={set} />
            </Card>
            <MassField
                control={control}
                name="loadKg"
                kind="load"
                hint={
                    volumeKg === null
                        ? undefined
                        : t('edit.volume', { volume: formatMass(volumeKg) })
                }
            />
            <Controller
                control={control}
                name="tags"
                render={({ field }) => (
                    <FieldFrame label={t('tags:title')}>
                        <TagPicker
                            label={t('tags:title')}
                            // Until it is edited, the field follows a tag that is renamed or deleted.
                            names={field.value ?? set.tags}
                            onChange={field.onChange}
                        />
                    </FieldFrame>
                )}
            />
            <Controller
                control={control}
                name="excludedRepIndexes"
                render={({ field }) => (
                    <CountedRepsField
                        repIndexes={repIndexes}
                        excludedRepIndexes={field.value}
                        onChange={field.onChange}
                    />
                )}
            />
            <Controller
                control={control}
                name="missedRepCount"
                render={({ field }) => (
                    <MissedRepsField
                        count={field.value}
                        maxCount={MAX_REP_COUNT - repIndexes.length}
                        onChange={field.onChange}
                    />
                )}
            />
            <Controller
                control={control}
                name="exercise"
                render={({ field }) => (
                    <ExerciseField value={field.value} onChange={field.onChange} />
                )}
            />
            <Controller
                control={control}
                name="isWarmup"
                render={({ field }) => (
                    <ChoiceField
                        label={t('edit.kind')}
                        hint={t('edit.kindHint')}
                        options={[
                            { value: 'work', label: t('edit.workSet') },
                            { value: 'warmup', label: t('common:set.warmup') },
                        ]}
                        value={field.value ? 'warmup' : 'work'}
                        onChange={(kind) => field.onChange(kind === 'warmup')}
                    />
                )}
            />
            <Controller
                control={control}
                name="isExcludedFromTrends"
                render={({ field }) => (
                    <ChoiceField
                        label={t('trends.label')}
                        hint={t('trends.hint')}
                        options={[
                            { value: 'included', label: t('trends.includeOption') },
                            { value: 'excluded', label: t('trends.excludeOption') },
                        ]}
                        value={field.value ? 'excluded' : 'included'}
                        onChange={(option) => field.onChange(option === 'excluded')}
                    />
                )}
            />
        </SaveForm>
    );
};
