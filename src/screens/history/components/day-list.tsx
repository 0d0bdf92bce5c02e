import { type DayKey, getDaySessions, type TrainingSession } from '@solemap/core';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native-unistyles';

import { Card } from '@/components/primitives/card';
import { Heading } from '@/components/primitives/heading';
import { Text } from '@/components/primitives/text';
import { useFormat } from '@/hooks/use-format';
import { useIsOnline } from '@/hooks/use-is-online';

import { SessionRow } from './session-row';

const styles = StyleSheet.create((theme) => ({
    heading: { marginTop: theme.space(2), paddingHorizontal: theme.space(1) },
    empty: { gap: theme.space(1), paddingVertical: theme.space(6) },
}));

interface DayListProps {
    monthSessions: TrainingSession[];
    dayKey: DayKey | undefined;
    onDelete: (session: TrainingSession) => void;
}

export const DayList: FC<DayListProps> = ({ monthSessions, dayKey, onDelete }) => {
    const { t } = useTranslation('history');
    const { formatDay, timeZone } = useFormat();
    const isOnline = useIsOnline();
    const sessions = dayKey ? getDaySessions(monthSessions, dayKey, timeZone) : [];
    const isEmpty = sessions.length === 0;
    const emptyScope = monthSessions.length === 0 ? 'month' : 'day';

    return (
        <>
            {dayKey ? <Heading style={styles.heading}>{formatDay(dayKey, 'full')}</Heading> : null}
            {isEmpty ? (
                <Card style={styles.empty}>
                    <Text isCentered variant="strong">
                        {t(`empty.${emptyScope}`)}
                    </Text>
                    <Text isCentered variant="caption" tone="muted">
                        {t(`empty.${emptyScope}Hint`)}
                    </Text>
                </Card>
            ) : null}
            {sessions.map((session) => (
                <SessionRow
                    key={session.id}
                    session={session}
                    canDelete={isOnline}
                    onDelete={() => onDelete(session)}
                />
            ))}
            {isOnline || isEmpty ? null : (
                <Text isCentered variant="caption" tone="muted">
                    {t('deletion.offline')}
                </Text>
            )}
        </>
    );
};
