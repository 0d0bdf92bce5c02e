import { EXERCISES, type SessionSet } from '@solemap/core';
import type { FC } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/buttons/button';
import { InlineError } from '@/components/feedback/inline-error';
import { OfflineBanner } from '@/components/feedback/offline-banner';
import { DiscardGuard } from '@/components/forms/discard-guard';
import { MassField } from '@/components/forms/mass-field';
import { FormScreen } from '@/components/layout/form-screen';
import { ScreenHeader } from '@/components/layout/screen-header';
import { Card } from '@/components/primitives/card';
import { Text } from '@/components/primitives/text';
import { SetPreview } from '@/components/sets/set-preview';
import { useFormat } from '@/hooks/use-format';
import { useIsOnline } from '@/hooks/use-is-online';
import { describeError } from '@/locale/describe-error';

import { useEditSetForm } from '../hooks/use-edit-set-form';
import { ChoiceField } from './choice-field';

export const EditSetForm: FC<{ set: SessionSet }> = ({ set }) => {
    const { t } = useTranslation(['setActions', 'common']);
    const { formatMass } = useFormat();
    const isOnline = useIsOnline();
    const { control, volumeKg, hasUnsavedInput, isSaving, error, submitForm } = useEditSetForm(set);

    return (
        <FormScreen
            header={
                <>
                    <ScreenHeader title={t('edit.title')} />
                    <OfflineBanner />
                </>
            }
            footer={
                <>
                    <InlineError message={describeError(error)} />
                    {isOnline || error ? null : (
                        <Text isCentered variant="caption" tone="muted">
                            {t('common:offline.needsNetwork')}
                        </Text>
                    )}
                    <Button
                        label={t('common:action.save')}
                        isLoading={isSaving}
                        disabled={!isOnline}
                        onPress={submitForm}
                    />
                </>
            }
        >
            <Card>
                <SetPreview set={set} />
            </Card>
            <MassField
                control={control}
                name="loadKg"
                kind="load"
                hint={
                    volumeKg === null
                        ? undefined
                        : t('edit.volume', { volume: formatMass(volumeKg) })
                }
            />
            <Controller
                control={control}
                name="exercise"
                render={({ field }) => (
                    <ChoiceField
                        label={t('common:exercise')}
                        options={EXERCISES.map((value) => ({
                            value,
                            label: t(`common:mode.${value}`),
                        }))}
                        value={field.value}
                        onChange={field.onChange}
                    />
                )}
            />
            <Controller
                control={control}
                name="isWarmup"
                render={({ field }) => (
                    <ChoiceField
                        label={t('edit.kind')}
                        hint={t('edit.kindHint')}
                        options={[
                            { value: 'work', label: t('edit.workSet') },
                            { value: 'warmup', label: t('common:set.warmup') },
                        ]}
                        value={field.value ? 'warmup' : 'work'}
                        onChange={(kind) => field.onChange(kind === 'warmup')}
                    />
                )}
            />
            <DiscardGuard hasUnsavedInput={hasUnsavedInput} />
        </FormScreen>
    );
};
