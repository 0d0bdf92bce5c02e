import { type Focus, FOCUS_MEASURES, focusSchema, type UpdateUserRequest } from '@solemap/core';
import { type FC, useState } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/buttons/button';
import { RadioChips } from '@/components/buttons/radio-chips';
import { ScreenFallback } from '@/components/feedback/query-fallback';
import { showToast } from '@/components/feedback/show-toast';
import { ExerciseField } from '@/components/forms/exercise-field';
import { FieldFrame } from '@/components/forms/field-frame';
import { SaveForm } from '@/components/forms/save-form';
import { useMutationForm } from '@/components/forms/use-mutation-form';
import { StackFrame } from '@/components/layout/stack-screen';
import { useIsOnline } from '@/hooks/use-is-online';
import { useMeasureFormat } from '@/hooks/use-measure-format';
import { useToday } from '@/hooks/use-today';
import { useUpdateUser, useUser } from '@/queries/user';

import { StartDayField } from './components/start-day-field';

const formSchema = focusSchema.transform((focus): UpdateUserRequest => ({ focus }));

const FocusForm: FC<{ focus: Focus | null }> = ({ focus }) => {
    const { t } = useTranslation('focus');
    const { formatMeasureName } = useMeasureFormat();
    const isOnline = useIsOnline();
    const today = useToday();
    const [initialFocus] = useState(focus);
    const updateUser = useUpdateUser();
    const form = useMutationForm({
        schema: formSchema,
        defaultValues: initialFocus ?? { exercise: 'squat', measure: 'leftShare', startDay: today },
        mutation: updateUser,
        onSuccess: () => showToast(t('form.saved')),
    });

    const removeFocus = (): void =>
        updateUser.mutate({ focus: null }, { onSuccess: () => showToast(t('form.removed')) });

    return (
        <SaveForm form={form} mutation={updateUser}>
            <Controller
                control={form.control}
                name="exercise"
                render={({ field }) => (
                    <ExerciseField value={field.value} onChange={field.onChange} />
                )}
            />
            <Controller
                control={form.control}
                name="measure"
                render={({ field }) => (
                    <FieldFrame label={t('form.measure')} hint={t(`description.${field.value}`)}>
                        <RadioChips
                            label={t('form.measure')}
                            options={FOCUS_MEASURES.map((value) => ({
                                value,
                                label: formatMeasureName(value),
                            }))}
                            value={field.value}
                            onChange={field.onChange}
                        />
                    </FieldFrame>
                )}
            />
            <Controller
                control={form.control}
                name="startDay"
                render={({ field }) => (
                    <StartDayField value={field.value} onChange={field.onChange} />
                )}
            />
            {initialFocus ? (
                <Button
                    variant="danger"
                    label={t('form.remove')}
                    disabled={!isOnline || updateUser.isPending}
                    onPress={removeFocus}
                />
            ) : null}
        </SaveForm>
    );
};

export const FocusScreen: FC = () => {
    const { t } = useTranslation('focus');
    const userQuery = useUser();

    return (
        <StackFrame title={t('title')}>
            {userQuery.data ? (
                <FocusForm focus={userQuery.data.focus} />
            ) : (
                <ScreenFallback query={userQuery} />
            )}
        </StackFrame>
    );
};
