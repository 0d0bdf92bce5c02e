import { getDayKey } from '@solemap/core';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Text } from '@/components/primitives/text';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useFormat } from '@/hooks/use-format';
import type { SignOutNotice } from '@/stores/auth';

const styles = StyleSheet.create((theme) => ({
    card: {
        gap: theme.space(0.5),
        paddingHorizontal: theme.space(5),
        paddingVertical: theme.space(4),
        borderRadius: theme.radius.tile,
        backgroundColor: theme.colors.accent,
    },
}));

export const SignOutNoticeCard: FC<{ notice: SignOutNotice }> = ({ notice }) => {
    const { t } = useTranslation('auth');
    const { timeZone, formatDay, formatTime } = useFormat();
    const title = t(`notice.${notice.kind}.title`);

    useAnnouncement(title);

    return (
        <View accessible role="status" style={styles.card}>
            <Text variant="strong" tone="onAccent">
                {title}
            </Text>
            <Text variant="caption" tone="onAccent">
                {notice.kind === 'deletion'
                    ? t('notice.deletion.message', {
                          day: formatDay(getDayKey(notice.erasureAt, timeZone), 'long'),
                          time: formatTime(notice.erasureAt),
                      })
                    : t('notice.sessionEnded.message')}
            </Text>
        </View>
    );
};
