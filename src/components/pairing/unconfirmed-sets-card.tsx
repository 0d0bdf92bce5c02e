import { joinFacts, type UnconfirmedSet } from '@solemap/core';
import type { TFunction } from 'i18next';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import { type FC, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { ButtonRow } from '@/components/buttons/button-row';
import { InlineError } from '@/components/feedback/inline-error';
import { OfflineHint } from '@/components/feedback/offline-hint';
import { showToast } from '@/components/feedback/show-toast';
import { ListRow } from '@/components/layout/list-row';
import { ConfirmDialog } from '@/components/overlays/confirm-dialog';
import { Card } from '@/components/primitives/card';
import { Heading } from '@/components/primitives/heading';
import { Icon } from '@/components/primitives/icon';
import { Text } from '@/components/primitives/text';
import { useFormat } from '@/hooks/use-format';
import { useIsOnline } from '@/hooks/use-is-online';
import { describeError } from '@/locale/describe-error';
import { guardLastTouch } from '@/navigation/double-tap-guard';
import { type AnswerResult, useAnswerSets, useUnconfirmedSets } from '@/queries/unconfirmed-sets';

const MAX_ROW_COUNT = 4;

const styles = StyleSheet.create((theme) => ({
    rows: { gap: theme.space(1.5) },
    row: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        justifyContent: 'space-between',
        columnGap: theme.space(3),
    },
}));

type Translate = TFunction<['unconfirmed', 'common']>;

const describeSet = (t: Translate, { exercise, reps }: UnconfirmedSet): string =>
    joinFacts(t(`common:mode.${exercise}`), t('common:count.reps', { count: reps }));

const reportResults = (t: Translate, results: Map<string, AnswerResult>): void => {
    const describeResult = (result: 'confirmed' | 'withdrawn'): string => {
        const count = [...results.values()].filter((value) => value === result).length;
        return count > 0 ? t(`result.${result}`, { count }) : '';
    };
    const withdrawnText = describeResult('withdrawn');
    const message = `${describeResult('confirmed')} ${withdrawnText}`.trim();
    guardLastTouch();
    showToast(message || t('result.rejected'), withdrawnText ? 'info' : 'success');
};

interface ChoiceDialogProps {
    /** The sets at the time of opening, so that a later one is never rejected unseen. */
    initialSets: UnconfirmedSet[];
    onClose: () => void;
}

const ChoiceDialog: FC<ChoiceDialogProps> = ({ initialSets, onClose }) => {
    const { t } = useTranslation(['unconfirmed', 'common']);
    const { formatDayAndTime } = useFormat();
    const [choices, setChoices] = useState(() => initialSets.map((set) => ({ set, isOwn: false })));
    const mutation = useAnswerSets((results) => {
        reportResults(t, results);
        const openChoices = choices.filter(({ set }) => !results.has(set.id));
        if (openChoices.length > 0) setChoices(openChoices);
        else onClose();
    });
    const setCount = choices.length;
    const selectedCount = choices.filter(({ isOwn }) => isOwn).length;
    const rejectLabel = t(setCount > 1 ? 'choice.rejectAll' : 'rejectOne');

    const toggleSet = (setId: string): void =>
        setChoices(choices.map(({ set, isOwn }) => ({ set, isOwn: isOwn !== (set.id === setId) })));

    return (
        <ConfirmDialog
            isOpen
            isDestructive={selectedCount === 0}
            title={t('choice.title')}
            message={t('choice.hint')}
            confirmLabel={
                selectedCount > 0 ? t('choice.keep', { selectedCount, setCount }) : rejectLabel
            }
            mutation={mutation}
            onConfirm={() =>
                mutation.mutate(choices.map(({ set, isOwn }) => ({ setId: set.id, isOwn })))
            }
            onClose={onClose}
        >
            <View>
                {choices.map(({ set, isOwn }) => (
                    <ListRow
                        key={set.id}
                        role="checkbox"
                        aria-checked={isOwn}
                        title={describeSet(t, set)}
                        description={formatDayAndTime(set)}
                        leading={
                            <Icon
                                source={isOwn ? SquareCheck : Square}
                                size={24}
                                tone={isOwn ? 'accent' : 'muted'}
                            />
                        }
                        disabled={mutation.isPending}
                        onPress={() => toggleSet(set.id)}
                    />
                ))}
            </View>
        </ConfirmDialog>
    );
};

const QuestionCard: FC<{ sets: UnconfirmedSet[]; onChoose: () => void }> = ({ sets, onChoose }) => {
    const { t } = useTranslation(['unconfirmed', 'common']);
    const { formatDayAndTime } = useFormat();
    const isOnline = useIsOnline();
    const { mutate, isPending, error } = useAnswerSets((results) => reportResults(t, results));
    const hiddenCount = sets.length - MAX_ROW_COUNT;

    return (
        <Card testID="unconfirmed-sets">
            <View>
                <Heading variant="metric">{t('title')}</Heading>
                <Text variant="caption" tone="muted">
                    {t('hint')}
                </Text>
            </View>
            <View style={styles.rows}>
                {sets.slice(0, MAX_ROW_COUNT).map((set) => (
                    <View key={set.id} accessible style={styles.row}>
                        <Text variant="label">{describeSet(t, set)}</Text>
                        <Text variant="label" tone="muted">
                            {formatDayAndTime(set)}
                        </Text>
                    </View>
                ))}
                {hiddenCount > 0 ? (
                    <Text variant="label" tone="muted">
                        {t('more', { setCount: hiddenCount })}
                    </Text>
                ) : null}
            </View>
            <InlineError message={describeError(error)} />
            <ButtonRow
                buttons={[
                    {
                        variant: 'secondary',
                        label: t(sets.length > 1 ? 'choose' : 'rejectOne'),
                        disabled: !isOnline || isPending,
                        onPress: onChoose,
                    },
                    {
                        variant: 'accent',
                        label: t(sets.length > 1 ? 'keepAll' : 'keepOne'),
                        isLoading: isPending,
                        disabled: !isOnline,
                        onPress: () => mutate(sets.map(({ id }) => ({ setId: id, isOwn: true }))),
                    },
                ]}
            />
            <OfflineHint />
        </Card>
    );
};

/** Asks about the sets that the server could not assign. Renders nothing if there are none. */
export const UnconfirmedSetsCard: FC = () => {
    const sets = useUnconfirmedSets();
    const [isChoosing, setIsChoosing] = useState(false);

    return (
        <>
            {sets.length > 0 ? (
                <QuestionCard sets={sets} onChoose={() => setIsChoosing(true)} />
            ) : null}
            {isChoosing ? (
                <ChoiceDialog initialSets={sets} onClose={() => setIsChoosing(false)} />
            ) : null}
        </>
    );
};
