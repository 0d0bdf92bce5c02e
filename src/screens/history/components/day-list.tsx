import { type DayKey, getDaySessions, type TrainingSession } from '@solemap/core';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native-unistyles';

import { Card } from '@/components/primitives/card';
import { Text } from '@/components/primitives/text';
import { useIsOnline } from '@/hooks/use-is-online';

import { SessionRow } from './session-row';

const styles = StyleSheet.create((theme) => ({
    empty: { gap: theme.space(1), paddingVertical: theme.space(6) },
}));

interface DayListProps {
    monthSessions: TrainingSession[];
    dayKey: DayKey | undefined;
    onDelete: (session: TrainingSession) => void;
}

export const DayList: FC<DayListProps> = ({ monthSessions, dayKey, onDelete }) => {
    const { t } = useTranslation('history');
    const isOnline = useIsOnline();
    const sessions = dayKey ? getDaySessions(monthSessions, dayKey) : [];

    if (sessions.length === 0) {
        const scope = monthSessions.length === 0 ? 'month' : 'day';
        return (
            <Card style={styles.empty}>
                <Text isCentered variant="strong">
                    {t(`empty.${scope}`)}
                </Text>
                <Text isCentered variant="caption" tone="muted">
                    {t(`empty.${scope}Hint`)}
                </Text>
            </Card>
        );
    }

    return (
        <>
            {sessions.map((session) => (
                <SessionRow
                    key={session.id}
                    session={session}
                    canDelete={isOnline}
                    onDelete={() => onDelete(session)}
                />
            ))}
            {isOnline ? null : (
                <Text isCentered variant="caption" tone="muted">
                    {t('deletion.offline')}
                </Text>
            )}
        </>
    );
};
