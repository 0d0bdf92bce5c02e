import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { type Control, useForm } from 'react-hook-form';
import * as z from 'zod';

import type { MassInput } from '@/components/forms/mass-input';
import { useMassSchemas } from '@/components/forms/use-mass-schemas';
import { savePairing } from '@/queries/pairing';
import { useUpdateUser, useUser } from '@/queries/user';
import type { ModeChoice } from '@/stores/pairing';

import { useSetupDefaults } from './use-setup-defaults';

interface Masses {
    loadKg: number;
    bodyWeightKg: number | null;
}

type MassInputs = Record<keyof Masses, MassInput>;

interface SetupForm {
    control: Control<MassInputs, unknown, Masses>;
    choice: ModeChoice;
    setChoice: (choice: ModeChoice) => void;
    submitForm: () => void;
    isSaving: boolean;
    error: Error | null;
}

export const useSetupForm = (pairingId: string): SetupForm => {
    const [userChoice, setChoice] = useState<ModeChoice | null>(null);
    const { choice, loadKg: defaultLoadKg } = useSetupDefaults(pairingId, userChoice);
    const savedBodyWeightKg = useUser().data?.bodyWeightKg ?? null;
    const { mutateAsync: updateUser } = useUpdateUser();

    const { loadSchema, bodyWeightSchema } = useMassSchemas();
    const { control, handleSubmit, getValues, setValue } = useForm<MassInputs, unknown, Masses>({
        resolver: zodResolver(z.object({ loadKg: loadSchema, bodyWeightKg: bodyWeightSchema })),
        defaultValues: { loadKg: { kg: defaultLoadKg }, bodyWeightKg: { kg: savedBodyWeightKg } },
    });

    // A default follows the chosen exercise and late responses, but never replaces typed text.
    useEffect(() => {
        if ('kg' in getValues('loadKg')) setValue('loadKg', { kg: defaultLoadKg });
        if ('kg' in getValues('bodyWeightKg')) setValue('bodyWeightKg', { kg: savedBodyWeightKg });
    }, [defaultLoadKg, savedBodyWeightKg, getValues, setValue]);

    // The pairing is saved last, because its activation closes the form.
    const { mutate, isPending, error } = useMutation({
        mutationFn: async ({ loadKg, bodyWeightKg }: Masses) => {
            if (bodyWeightKg !== savedBodyWeightKg) await updateUser({ bodyWeightKg });
            await savePairing(pairingId, { ...choice, loadKg });
        },
    });

    return {
        control,
        choice,
        setChoice,
        submitForm: handleSubmit((masses) => mutate(masses)),
        isSaving: isPending,
        error,
    };
};
