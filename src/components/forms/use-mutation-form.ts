import { zodResolver } from '@hookform/resolvers/zod';
import type { MutateOptions, UseMutationResult } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import {
    type DefaultValues,
    type FieldPath,
    type FieldValues,
    useForm,
    type UseFormReturn,
} from 'react-hook-form';
import type * as z from 'zod';

import { type ApiErrorCode, hasErrorCode } from '@/api/errors';
import { describeError } from '@/locale/describe-error';

/** An API error with `code` is shown at the field `name` instead of in `errorMessage`. */
interface FieldApiError<Values extends FieldValues> {
    code: ApiErrorCode;
    name: FieldPath<Values>;
    message?: string;
}

interface MutationFormOptions<Values extends FieldValues, Body, Data> extends Pick<
    MutateOptions<Data, Error, Body>,
    'onSuccess'
> {
    schema: z.ZodType<NoInfer<Body>, Values>;
    defaultValues: NoInfer<DefaultValues<Values>>;
    mutation: UseMutationResult<Data, Error, Body>;
    fieldApiErrors?: NoInfer<FieldApiError<Values>>[];
}

export interface MutationForm<Values extends FieldValues, Body> extends Pick<
    UseFormReturn<Values, unknown, Body>,
    'control' | 'getValues' | 'handleSubmit' | 'setFocus' | 'setValue'
> {
    isDirty: boolean;
    /** Why the last submit failed, until the user edits a field. */
    errorMessage: string | undefined;
    submitForm: () => void;
}

/** A form whose parsed values are the variables of `mutation`. */
export const useMutationForm = <Values extends FieldValues, Body, Data>({
    schema,
    defaultValues,
    mutation: { mutateAsync, reset, error },
    fieldApiErrors,
    onSuccess,
}: MutationFormOptions<Values, Body, Data>): MutationForm<Values, Body> => {
    const {
        control,
        getValues,
        handleSubmit,
        setError,
        setFocus,
        setValue,
        subscribe,
        formState: { isDirty },
    } = useForm<Values, unknown, Body>({ resolver: zodResolver(schema), defaultValues });

    useEffect(() => {
        if (!error) return;
        return subscribe({
            formState: { values: true },
            callback: ({ type }) => type === 'change' && reset(),
        });
    }, [error, reset, subscribe]);

    const findFieldApiError = (cause: Error | null): FieldApiError<Values> | undefined =>
        fieldApiErrors?.find(({ code }) => hasErrorCode(cause, code));

    const showFieldApiError = (cause: Error): void => {
        const fieldApiError = findFieldApiError(cause);
        if (!fieldApiError) return;
        const { name, message = describeError(cause) } = fieldApiError;
        setError(name, { message }, { shouldFocus: true });
    };

    // A second tap can arrive before the render in which `isPending` is true.
    const isSubmittingRef = useRef(false);
    const submitBody = async (body: Body): Promise<void> => {
        if (isSubmittingRef.current) return;
        isSubmittingRef.current = true;
        await Promise.allSettled([mutateAsync(body, { onSuccess, onError: showFieldApiError })]);
        isSubmittingRef.current = false;
    };

    return {
        control,
        getValues,
        handleSubmit,
        setFocus,
        setValue,
        isDirty,
        errorMessage: findFieldApiError(error) ? undefined : describeError(error),
        submitForm: () => void handleSubmit(submitBody)(),
    };
};
