import {
    getSetVolumeKg,
    roundMassForDisplay,
    type SessionSet,
    type UpdateSetRequest,
    updateSetRequestSchema,
} from '@solemap/core';
import { type FC, useState } from 'react';
import { Controller, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/feedback/show-toast';
import { ChoiceField } from '@/components/forms/choice-field';
import { ExerciseField } from '@/components/forms/exercise-field';
import { MassField } from '@/components/forms/mass-field';
import { SaveForm } from '@/components/forms/save-form';
import { useMassSchemas } from '@/components/forms/use-mass-schemas';
import { useMutationForm } from '@/components/forms/use-mutation-form';
import { Card } from '@/components/primitives/card';
import { SetPreview } from '@/components/sets/set-preview';
import { useFormat } from '@/hooks/use-format';
import { useUpdateSet } from '@/queries/sets';

export const EditSetForm: FC<{ set: SessionSet; sessionId: string }> = ({ set, sessionId }) => {
    const { t } = useTranslation(['setActions', 'common']);
    const { unit, formatMass } = useFormat();
    const { loadSchema } = useMassSchemas();
    const mutation = useUpdateSet({ sessionId, set });
    const [initialSet] = useState(set);

    // Loads are compared as displayed: retyping 132.3 lb must leave a stored 60 kg as it is.
    const roundLoad = (kg: number): number => roundMassForDisplay(kg, unit);
    const pickChanges = ({
        loadKg,
        exercise,
        isWarmup,
    }: Required<UpdateSetRequest>): UpdateSetRequest => ({
        ...(roundLoad(loadKg) !== roundLoad(initialSet.loadKg) && { loadKg }),
        ...(exercise !== initialSet.exercise && { exercise }),
        ...(isWarmup !== initialSet.isWarmup && { isWarmup }),
    });

    const form = useMutationForm({
        schema: updateSetRequestSchema
            .required()
            .extend({ loadKg: loadSchema })
            .transform(pickChanges),
        defaultValues: {
            loadKg: { kg: initialSet.loadKg },
            exercise: initialSet.exercise,
            isWarmup: initialSet.isWarmup,
        },
        mutation,
        onSuccess: (_, changes) => {
            if (Object.keys(changes).length > 0) showToast(t('edit.saved'));
        },
    });
    const { control } = form;
    const { data: loadKg } = loadSchema.safeParse(useWatch({ control, name: 'loadKg' }));
    const volumeKg = loadKg === undefined ? null : getSetVolumeKg({ loadKg, reps: set.reps });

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
        </SaveForm>
    );
};
