import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import { type FC, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/buttons/button';
import { IconButton } from '@/components/buttons/icon-button';
import { InlineError } from '@/components/feedback/inline-error';
import { OfflineHint } from '@/components/feedback/offline-hint';
import { Sheet } from '@/components/overlays/sheet';
import { ModePicker } from '@/components/pairing/mode-picker';
import { Text } from '@/components/primitives/text';
import { useIsOnline } from '@/hooks/use-is-online';
import { describeError } from '@/locale/describe-error';
import { useUpdatePairing } from '@/queries/pairing';
import type { ModeChoice } from '@/stores/pairing';

interface ChangeModeButtonProps {
    pairingId: string;
    choice: ModeChoice;
}

export const ChangeModeButton: FC<ChangeModeButtonProps> = ({ pairingId, choice }) => {
    const { t } = useTranslation(['live', 'common']);
    const isOnline = useIsOnline();
    const [isOpen, setIsOpen] = useState(false);
    const [draftChoice, setDraftChoice] = useState(choice);
    const { mutate, reset, isPending, error } = useUpdatePairing(pairingId);

    const openSheet = (): void => {
        reset();
        setDraftChoice(choice);
        setIsOpen(true);
    };
    const closeSheet = (): void => setIsOpen(false);

    return (
        <>
            <IconButton
                icon={ArrowLeftRight}
                variant="onAccent"
                label={t('changeMode')}
                disabled={!isOnline}
                onPress={openSheet}
            />
            <Sheet isOpen={isOpen} title={t('changeMode')} onClose={closeSheet}>
                <ModePicker isOnCard value={draftChoice} onChange={setDraftChoice} />
                <Text variant="caption" tone="muted">
                    {t('changeModeHint')}
                </Text>
                <InlineError message={describeError(error)} />
                <Button
                    label={t('common:action.confirm')}
                    isLoading={isPending}
                    disabled={!isOnline}
                    onPress={() => mutate(draftChoice, { onSuccess: closeSheet })}
                />
                <OfflineHint />
            </Sheet>
        </>
    );
};
