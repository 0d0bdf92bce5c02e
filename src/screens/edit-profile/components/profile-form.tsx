import type { User } from '@solemap/core';
import { useLocalSearchParams } from 'expo-router';
import { type FC, useState } from 'react';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';

import { showToast } from '@/components/feedback/show-toast';
import { MassField } from '@/components/forms/mass-field';
import { NameField } from '@/components/forms/name-field';
import { pickChanges } from '@/components/forms/pick-changes';
import { SaveForm } from '@/components/forms/save-form';
import { useAccountSchemas } from '@/components/forms/use-account-schemas';
import { useMassSchemas } from '@/components/forms/use-mass-schemas';
import { useMutationForm } from '@/components/forms/use-mutation-form';
import { useUpdateUser } from '@/queries/user';

export const ProfileForm: FC<{ user: User }> = ({ user }) => {
    const { t } = useTranslation('settings');
    const { focus } = useLocalSearchParams<{ focus?: 'name' | 'bodyWeight' }>();
    const schemas = useAccountSchemas();
    const [initialUser] = useState(user);
    const { bodyWeightSchema } = useMassSchemas(initialUser.bodyWeightKg);
    const updateUser = useUpdateUser();
    const form = useMutationForm({
        schema: z
            .object({ displayName: schemas.displayName, bodyWeightKg: bodyWeightSchema })
            .transform((values) => pickChanges(values, initialUser)),
        defaultValues: {
            displayName: initialUser.displayName ?? '',
            bodyWeightKg: { kg: initialUser.bodyWeightKg },
        },
        mutation: updateUser,
        onSuccess: () => showToast(t('profile.saved')),
    });

    return (
        <SaveForm form={form} mutation={updateUser}>
            <NameField
                control={form.control}
                name="displayName"
                autoFocus={focus === 'name'}
                enterKeyHint="next"
                onSubmitEditing={() => form.setFocus('bodyWeightKg')}
            />
            <MassField
                control={form.control}
                name="bodyWeightKg"
                kind="bodyWeight"
                hint={t('profile.bodyWeightHint')}
                autoFocus={focus === 'bodyWeight'}
                onSubmitEditing={form.submitForm}
            />
        </SaveForm>
    );
};
