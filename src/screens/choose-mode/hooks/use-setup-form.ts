import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import * as z from 'zod';

import type { MassInput } from '@/components/forms/mass-input';
import { useMassSchemas } from '@/components/forms/use-mass-schemas';
import { type MutationForm, useMutationForm } from '@/components/forms/use-mutation-form';
import { savePairing } from '@/queries/pairing';
import { useUpdateUser, useUser } from '@/queries/user';
import type { ModeChoice } from '@/stores/pairing';

import { useSetupDefaults } from './use-setup-defaults';

interface Masses {
    loadKg: number;
    bodyWeightKg: number | null;
}

type MassInputs = Record<keyof Masses, MassInput>;

interface SetupForm extends MutationForm<MassInputs, Masses> {
    choice: ModeChoice;
    setChoice: (choice: ModeChoice) => void;
    isSaving: boolean;
}

export const useSetupForm = (pairingId: string): SetupForm => {
    const [userChoice, setChoice] = useState<ModeChoice | null>(null);
    const { choice, loadKg: defaultLoadKg } = useSetupDefaults(pairingId, userChoice);
    const savedBodyWeightKg = useUser().data?.bodyWeightKg ?? null;
    const { mutateAsync: updateUser } = useUpdateUser();

    const { loadSchema, bodyWeightSchema } = useMassSchemas();

    // The pairing is saved last, because its activation closes the form.
    const mutation = useMutation({
        mutationFn: async ({ loadKg, bodyWeightKg }: Masses) => {
            if (bodyWeightKg !== savedBodyWeightKg) await updateUser({ bodyWeightKg });
            await savePairing(pairingId, { ...choice, loadKg });
        },
    });
    const form = useMutationForm({
        schema: z.object({ loadKg: loadSchema, bodyWeightKg: bodyWeightSchema }),
        defaultValues: { loadKg: { kg: defaultLoadKg }, bodyWeightKg: { kg: savedBodyWeightKg } },
        mutation,
    });
    const { getValues, setValue } = form;

    // A default follows the chosen exercise and late responses, but never replaces typed text.
    useEffect(() => {
        if ('kg' in getValues('loadKg')) setValue('loadKg', { kg: defaultLoadKg });
        if ('kg' in getValues('bodyWeightKg')) setValue('bodyWeightKg', { kg: savedBodyWeightKg });
    }, [defaultLoadKg, savedBodyWeightKg, getValues, setValue]);

    return { ...form, choice, setChoice, isSaving: mutation.isPending };
};
