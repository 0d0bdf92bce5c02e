import { formatRestDuration } from '@solemap/core';
import Timer from 'lucide-react-native/icons/timer';
import Volume2 from 'lucide-react-native/icons/volume-2';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { REST_DURATIONS_MS, setPreference, usePreferenceStore } from '@/stores/preferences';

import { ActionRow } from './action-row';
import { ChoiceRow } from './choice-row';
import { Section } from './section';

const styles = StyleSheet.create((theme) => ({
    track: (isOn: boolean) => ({
        width: theme.space(13),
        padding: theme.space(1),
        alignItems: isOn ? 'flex-end' : 'flex-start',
        borderRadius: theme.radius.pill,
        backgroundColor: isOn ? theme.colors.accentText : theme.colors.outline,
    }),
    thumb: {
        width: theme.space(6),
        height: theme.space(6),
        borderRadius: theme.radius.pill,
        backgroundColor: theme.colors.background,
    },
}));

/** Decorative: the whole row is the control. */
const SwitchIndicator: FC<{ isOn: boolean }> = ({ isOn }) => (
    <View style={styles.track(isOn)}>
        <View style={styles.thumb} />
    </View>
);

export const FeedbackSection: FC = () => {
    const { t } = useTranslation('settings');
    const { isResultSpoken, restDurationMs } = usePreferenceStore();

    return (
        <Section title={t('feedback.title')} footnote={t('feedback.footnote')}>
            <ActionRow
                role="switch"
                aria-checked={isResultSpoken}
                icon={Volume2}
                title={t('feedback.speech.label')}
                description={t('feedback.speech.description')}
                trailing={<SwitchIndicator isOn={isResultSpoken} />}
                onPress={() => setPreference('isResultSpoken', !isResultSpoken)}
            />
            <ChoiceRow
                icon={Timer}
                title={t('feedback.rest.label')}
                hint={t('feedback.rest.hint')}
                options={REST_DURATIONS_MS}
                value={restDurationMs}
                getOptionName={(durationMs) =>
                    (durationMs > 0 && formatRestDuration(durationMs)) || t('feedback.rest.off')
                }
                onChange={(durationMs) => setPreference('restDurationMs', durationMs)}
            />
        </Section>
    );
};
