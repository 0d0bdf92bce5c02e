import { type FC, type PropsWithChildren, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { navigateBack } from '@/navigation/navigate-back';

import { DiscardGuard } from './discard-guard';
import { FormContent } from './form-content';

interface SaveFormProps extends PropsWithChildren {
    form: { isDirty: boolean; errorMessage: string | undefined; submitForm: () => void };
    mutation: { isPending: boolean; isSuccess: boolean; error: Error | null };
}

/** A form with a Save button. It closes once saved, and asks before it closes unsaved. */
export const SaveForm: FC<SaveFormProps> = ({ form, mutation, children }) => {
    const { t } = useTranslation();
    const { isPending, isSuccess } = mutation;

    // An effect runs after the render that disables `DiscardGuard`, which would block the exit.
    useEffect(() => {
        if (isSuccess) navigateBack();
    }, [isSuccess]);

    return (
        <FormContent
            isDisabledOffline
            submitLabel={t('action.save')}
            isSubmitting={isPending}
            errorMessage={form.errorMessage}
            onSubmit={form.submitForm}
        >
            {children}
            <DiscardGuard hasUnsavedInput={form.isDirty && !isSuccess} mutation={mutation} />
        </FormContent>
    );
};
