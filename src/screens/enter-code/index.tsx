import { zodResolver } from '@hookform/resolvers/zod';
import { NONCE_LENGTH, normalizeNonce } from '@solemap/core';
import { type FC, useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import * as z from 'zod';

import { FormContent } from '@/components/forms/form-content';
import { TextField } from '@/components/forms/text-field';
import { StackFrame } from '@/components/layout/stack-screen';
import { AttemptStatus } from '@/components/pairing/attempt-status';
import { useIsOnline } from '@/hooks/use-is-online';
import { openPairing } from '@/navigation/open-pairing';
import { usePairingAttempt } from '@/queries/pairing-attempt';

export const EnterCodeScreen: FC = () => {
    const { t } = useTranslation(['scan', 'common']);
    const isOnline = useIsOnline();
    const attempt = usePairingAttempt(openPairing);
    const { status, retryCount, error, submitNonce, resetAttempt } = attempt;
    const isSubmitting = status === 'submitting';
    // A failed request also turns the app offline, and Retry must stay available then.
    const isDisabledOffline = status === 'idle';

    const nonceSchema = z
        .string()
        .transform(normalizeNonce)
        .pipe(z.string(t('code.malformed', { length: NONCE_LENGTH })));
    const { control, handleSubmit, setFocus, subscribe } = useForm({
        resolver: zodResolver(z.object({ nonce: nonceSchema })),
        defaultValues: { nonce: '' },
    });
    const submitForm = handleSubmit(({ nonce }) => {
        if (isSubmitting || (isDisabledOffline && !isOnline)) return;
        Keyboard.dismiss();
        submitNonce(nonce);
    });

    useEffect(() => {
        if (error) {
            return subscribe({
                formState: { values: true },
                callback: ({ type }) => type === 'change' && resetAttempt(),
            });
        }
    }, [error, resetAttempt, subscribe]);

    // The server refuses a mistyped code as expired too, so the text stays for correction.
    const editNonce = (): void => {
        resetAttempt();
        setFocus('nonce');
    };

    return (
        <StackFrame title={t('code.title')}>
            <FormContent
                submitLabel={t(error ? 'common:action.retry' : 'linkKiosk')}
                isSubmitting={isSubmitting}
                isDisabledOffline={isDisabledOffline}
                onSubmit={status === 'expired' ? editNonce : submitForm}
            >
                <TextField
                    autoFocus
                    control={control}
                    name="nonce"
                    label={t('code.label')}
                    hint={t(status === 'expired' ? 'code.refusedHint' : 'code.hint')}
                    autoCapitalize="characters"
                    autoComplete="off"
                    autoCorrect={false}
                    keyboardType="ascii-capable"
                    enterKeyHint="go"
                    onSubmitEditing={() => void submitForm()}
                />
                {error || retryCount > 0 ? <AttemptStatus attempt={attempt} /> : null}
            </FormContent>
        </StackFrame>
    );
};
