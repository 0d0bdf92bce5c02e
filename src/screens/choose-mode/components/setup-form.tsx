import type { Pairing } from '@solemap/core';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/buttons/button';
import { UnitSwitch } from '@/components/buttons/unit-switch';
import { InlineError } from '@/components/feedback/inline-error';
import { OfflineBanner } from '@/components/feedback/offline-banner';
import { OfflineHint } from '@/components/feedback/offline-hint';
import { MassField } from '@/components/forms/mass-field';
import { FormScreen } from '@/components/layout/form-screen';
import { ScreenHeader } from '@/components/layout/screen-header';
import { EndPairingButton } from '@/components/pairing/end-pairing-button';
import { KioskOfflineNotice } from '@/components/pairing/kiosk-offline-notice';
import { ModePicker } from '@/components/pairing/mode-picker';
import { useIsOnline } from '@/hooks/use-is-online';
import { useIsKioskOffline } from '@/queries/kiosk-connection';

import { useSetupForm } from '../hooks/use-setup-form';

export const SetupForm: FC<{ pairing: Pairing }> = ({ pairing }) => {
    const { t } = useTranslation(['chooseMode', 'common']);
    const isOnline = useIsOnline();
    const isKioskOffline = useIsKioskOffline(pairing);
    const { control, choice, setChoice, submitForm, isSaving, errorMessage } = useSetupForm(
        pairing.id,
    );

    return (
        <FormScreen
            header={
                <>
                    <ScreenHeader title={t('title')} subtitle={pairing.kioskName} />
                    <OfflineBanner />
                </>
            }
            footer={
                <>
                    <InlineError message={errorMessage} />
                    <Button
                        label={t('common:action.confirm')}
                        isLoading={isSaving}
                        disabled={!isOnline}
                        onPress={submitForm}
                    />
                    <OfflineHint />
                </>
            }
        >
            {isKioskOffline ? <KioskOfflineNotice pairing={pairing} /> : null}
            <ModePicker value={choice} onChange={setChoice} />
            <MassField control={control} name="loadKg" kind="load" hint={t('loadHint')} />
            <MassField
                control={control}
                name="bodyWeightKg"
                kind="bodyWeight"
                placeholder={t('optional')}
            />
            <UnitSwitch />
            <EndPairingButton
                pairingId={pairing.id}
                variant="plain"
                label={t('unlink')}
                successMessage={t('unlinked')}
            />
        </FormScreen>
    );
};
