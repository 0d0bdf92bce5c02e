import { zodResolver } from '@hookform/resolvers/zod';
import {
    getSetVolumeKg,
    roundMassForDisplay,
    type SessionSet,
    type UpdateSetRequest,
    updateSetRequestSchema,
} from '@solemap/core';
import { useEffect } from 'react';
import { type Control, useForm, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner-native';

import type { MassInput } from '@/components/forms/mass-input';
import { useMassSchemas } from '@/components/forms/use-mass-schemas';
import { navigateBack } from '@/navigation/navigate-back';
import { useUpdateSet } from '@/queries/sets';
import { useUnit } from '@/queries/unit';

type FormOutput = Required<UpdateSetRequest>;
type FormValues = Omit<FormOutput, 'loadKg'> & { loadKg: MassInput };

interface EditSetFormState {
    control: Control<FormValues, unknown, FormOutput>;
    /** `null` while the load field holds no valid load. */
    volumeKg: number | null;
    hasUnsavedInput: boolean;
    isSaving: boolean;
    error: Error | null;
    submitForm: () => void;
}

export const useEditSetForm = (set: SessionSet): EditSetFormState => {
    const { t } = useTranslation('setActions');
    const unit = useUnit();
    const { loadSchema } = useMassSchemas();
    const { mutate, isPending, isSuccess, error } = useUpdateSet(set.id);
    const { control, handleSubmit } = useForm<FormValues, unknown, FormOutput>({
        resolver: zodResolver(updateSetRequestSchema.required().extend({ loadKg: loadSchema })),
        defaultValues: {
            loadKg: { kg: set.loadKg },
            exercise: set.exercise,
            isWarmup: set.isWarmup,
        },
    });
    const { isDirty, dirtyFields } = useFormState({ control });
    const loadInput = useWatch({ control, name: 'loadKg' });
    const load = loadSchema.safeParse(loadInput);

    // An effect, so that the discard guard is released before the screen closes.
    useEffect(() => {
        if (isSuccess) navigateBack();
    }, [isSuccess]);

    const saveChanges = ({ loadKg, exercise, isWarmup }: FormOutput): void => {
        // Retyping the displayed 132.3 lb must leave a stored 60 kg as it is.
        const isLoadChanged =
            'text' in loadInput &&
            roundMassForDisplay(loadKg, unit) !== roundMassForDisplay(set.loadKg, unit);
        const changes = {
            ...(isLoadChanged && { loadKg }),
            ...(dirtyFields.exercise && { exercise }),
            ...(dirtyFields.isWarmup && { isWarmup }),
        };
        mutate(changes, {
            onSuccess: () => Object.keys(changes).length > 0 && toast.success(t('edit.saved')),
        });
    };

    return {
        control,
        volumeKg: load.success ? getSetVolumeKg({ loadKg: load.data, reps: set.reps }) : null,
        hasUnsavedInput: isDirty && !isSuccess,
        isSaving: isPending,
        error,
        submitForm: handleSubmit(saveChanges),
    };
};
