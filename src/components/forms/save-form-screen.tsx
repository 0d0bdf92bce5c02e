import { type FC, type PropsWithChildren, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/buttons/button';
import { InlineError } from '@/components/feedback/inline-error';
import { OfflineHint } from '@/components/feedback/offline-hint';
import { FormScreen } from '@/components/layout/form-screen';
import { ScreenHeader } from '@/components/layout/screen-header';
import { useIsOnline } from '@/hooks/use-is-online';
import { navigateBack } from '@/navigation/navigate-back';

import { DiscardGuard } from './discard-guard';

interface SaveFormScreenProps extends PropsWithChildren {
    title: string;
    form: { isDirty: boolean; errorMessage: string | undefined; submitForm: () => void };
    mutation: { isPending: boolean; isSuccess: boolean };
}

/** A form with a Save button. It closes once saved, and asks before it closes unsaved. */
export const SaveFormScreen: FC<SaveFormScreenProps> = ({
    title,
    form,
    mutation: { isPending, isSuccess },
    children,
}) => {
    const { t } = useTranslation();
    const isOnline = useIsOnline();

    // An effect runs after the render that disables `DiscardGuard`, which would block the exit.
    useEffect(() => {
        if (isSuccess) navigateBack();
    }, [isSuccess]);

    return (
        <FormScreen
            header={<ScreenHeader title={title} />}
            footer={
                <>
                    <InlineError message={form.errorMessage} />
                    {form.errorMessage ? null : <OfflineHint />}
                    <Button
                        label={t('action.save')}
                        isLoading={isPending}
                        disabled={!isOnline}
                        onPress={form.submitForm}
                    />
                </>
            }
        >
            {children}
            <DiscardGuard hasUnsavedInput={form.isDirty && !isSuccess} />
        </FormScreen>
    );
};
