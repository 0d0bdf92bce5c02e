import type { Pairing } from '@solemap/core';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';

import { UnitSwitch } from '@/components/buttons/unit-switch';
import { FormContent } from '@/components/forms/form-content';
import { MassField } from '@/components/forms/mass-field';
import { EndPairingButton } from '@/components/pairing/end-pairing-button';
import { KioskOfflineNotice } from '@/components/pairing/kiosk-offline-notice';
import { ModePicker } from '@/components/pairing/mode-picker';
import { useIsKioskOffline } from '@/queries/kiosk-connection';

import { useSetupForm } from '../hooks/use-setup-form';

export const SetupForm: FC<{ pairing: Pairing }> = ({ pairing }) => {
    const { t } = useTranslation(['chooseMode', 'common']);
    const isKioskOffline = useIsKioskOffline(pairing);
    const { control, choice, setChoice, submitForm, isSaving, errorMessage } = useSetupForm(
        pairing.id,
    );

    return (
        <>
            {isKioskOffline ? <KioskOfflineNotice /> : null}
            <FormContent
                isDisabledOffline
                submitLabel={t('common:action.confirm')}
                isSubmitting={isSaving}
                errorMessage={errorMessage}
                onSubmit={submitForm}
            >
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
            </FormContent>
        </>
    );
};
