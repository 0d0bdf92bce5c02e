import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import { type FC, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/buttons/button';
import { IconButton } from '@/components/buttons/icon-button';
import { InlineError } from '@/components/feedback/inline-error';
import { OfflineHint } from '@/components/feedback/offline-hint';
import { Sheet } from '@/components/overlays/sheet';
import { ModePicker } from '@/components/pairing/mode-picker';
import { useLastLoadKg } from '@/components/pairing/use-last-load';
import { Text } from '@/components/primitives/text';
import { useFormat } from '@/hooks/use-format';
import { useIsOnline } from '@/hooks/use-is-online';
import { describeError } from '@/locale/describe-error';
import { useUpdatePairing } from '@/queries/pairing';
import { useNextSetup } from '@/queries/pairing-setup';
import { type ModeChoice, recordExerciseChange, usePairingStore } from '@/stores/pairing';

interface ChangeModeButtonProps {
    pairingId: string;
    choice: ModeChoice;
}

interface ChangeModeFormProps extends ChangeModeButtonProps {
    mutation: ReturnType<typeof useUpdatePairing>;
    onChanged: () => void;
}

const ChangeModeForm: FC<ChangeModeFormProps> = ({ pairingId, choice, mutation, onChanged }) => {
    const { t } = useTranslation(['live', 'common']);
    const { formatMass } = useFormat();
    const isOnline = useIsOnline();
    const [draftChoice, setDraftChoice] = useState(choice);
    const { exercise } = draftChoice;

    const { loadKg: currentLoadKg, isWarmup } = useNextSetup();
    const lastLoadKg = useLastLoadKg(exercise);
    const previousLoadKg = usePairingStore(({ previousExerciseLoad: load }) =>
        load?.pairingId === pairingId && load.exercise === exercise ? load.loadKg : null,
    );
    const isSameExercise = exercise === choice.exercise;
    const loadKg = isSameExercise ? currentLoadKg : (previousLoadKg ?? lastLoadKg);
    // A load that is still being sent could be applied after the change, to the wrong exercise.
    const isLoadPending = usePairingStore((state) => state.pendingSetup !== null);

    const handleConfirm = (): void => {
        if (loadKg === null) return;
        if (!isSameExercise) {
            recordExerciseChange({ pairingId, exercise: choice.exercise, loadKg: currentLoadKg });
        }
        mutation.mutate(
            { ...draftChoice, loadKg, isWarmup: isWarmup && isSameExercise },
            { onSuccess: onChanged },
        );
    };

    return (
        <>
            <ModePicker
                isOnCard
                value={draftChoice}
                onChange={(nextChoice) => !mutation.isPending && setDraftChoice(nextChoice)}
            />
            <View accessible aria-live="polite">
                <Text isTabular variant="strong">
                    {t('load.edit', { load: loadKg === null ? '…' : formatMass(loadKg) })}
                </Text>
                <Text variant="caption" tone="muted">
                    {t(isLoadPending ? 'saving' : 'changeModeHint')}
                </Text>
            </View>
            <InlineError message={describeError(mutation.error)} />
            <Button
                label={t('common:action.confirm')}
                isLoading={mutation.isPending}
                disabled={!isOnline || isLoadPending || loadKg === null}
                onPress={handleConfirm}
            />
            <OfflineHint />
        </>
    );
};

export const ChangeModeButton: FC<ChangeModeButtonProps> = (props) => {
    const { t } = useTranslation('live');
    const isOnline = useIsOnline();
    const [isOpen, setIsOpen] = useState(false);
    const mutation = useUpdatePairing(props.pairingId);

    const openSheet = (): void => {
        mutation.reset();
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
            <Sheet
                isOpen={isOpen}
                isBusy={mutation.isPending}
                title={t('changeMode')}
                onClose={closeSheet}
            >
                <ChangeModeForm {...props} mutation={mutation} onChanged={closeSheet} />
            </Sheet>
        </>
    );
};
