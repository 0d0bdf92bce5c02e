import { zodResolver } from '@hookform/resolvers/zod';
import { NONCE_LENGTH, normalizeNonce } from '@solemap/core';
import type { FC } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';

import { InlineError } from '@/components/feedback/inline-error';
import { FormContent } from '@/components/forms/form-content';
import { TextField } from '@/components/forms/text-field';
import { StackFrame } from '@/components/layout/stack-screen';
import { useIsOnline } from '@/hooks/use-is-online';
import { describeError } from '@/locale/describe-error';
import { openChooseMode } from '@/navigation/open-choose-mode';
import { MAX_RETRY_COUNT, usePairingAttempt } from '@/queries/pairing-attempt';

export const EnterCodeScreen: FC = () => {
    const { t } = useTranslation(['scan', 'common']);
    const isOnline = useIsOnline();
    const { status, retryCount, error, submitNonce } = usePairingAttempt(openChooseMode);
    const isSubmitting = status === 'submitting';

    const nonceSchema = z
        .string()
        .transform(normalizeNonce)
        .pipe(z.string(t('code.malformed', { length: NONCE_LENGTH })));
    const { control, handleSubmit } = useForm({
        resolver: zodResolver(z.object({ nonce: nonceSchema })),
        defaultValues: { nonce: '' },
    });
    const submitForm = handleSubmit(({ nonce }) => {
        if (isOnline && !isSubmitting) submitNonce(nonce);
    });

    return (
        <StackFrame title={t('code.title')}>
            <FormContent
                submitLabel={status === 'failed' ? t('common:action.retry') : t('linkKiosk')}
                isSubmitting={isSubmitting}
                isDisabledOffline={!isSubmitting}
                onSubmit={submitForm}
            >
                <TextField
                    autoFocus
                    control={control}
                    name="nonce"
                    label={t('code.label')}
                    hint={
                        isSubmitting && retryCount > 0
                            ? t('linking.retry', { retryCount, maxRetryCount: MAX_RETRY_COUNT })
                            : t(status === 'expired' ? 'code.refusedHint' : 'code.hint')
                    }
                    autoCapitalize="characters"
                    autoComplete="off"
                    autoCorrect={false}
                    keyboardType="ascii-capable"
                    enterKeyHint="go"
                    onSubmitEditing={() => void submitForm()}
                />
                <InlineError message={describeError(error)} />
            </FormContent>
        </StackFrame>
    );
};
