import { findOneFootFlags, getHeavierFoot, type SessionSet } from '@solemap/core';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/primitives/text';

import { SectionCard } from './section-card';

export const ReferenceNotesCard: FC<{ set: SessionSet }> = ({ set }) => {
    const { t } = useTranslation(['setDetail', 'common']);
    const { flags, leftShare } = set;
    const notes = [
        ...flags.map((flag) => ({
            title:
                flag === 'asymmetry'
                    ? t(`common:heavierFoot.${getHeavierFoot(leftShare ?? 0)}`)
                    : t(`common:flag.${flag}`),
            text: t(`notes.${flag}`),
        })),
        ...findOneFootFlags(set).map(({ foot, flag }) => ({
            title: t(`common:footFlag.${flag}`, { foot: t(`common:foot.${foot}`) }),
            text: flags.includes(flag) ? t('notes.oneFoot') : t(`notes.${flag}`),
        })),
    ];

    return (
        <SectionCard title={t('notes.title')} testID="reference-notes-card">
            <Text variant="caption" tone="muted">
                {t('common:disclaimer')}
            </Text>
            {notes.map(({ title, text }) => (
                <View key={title} accessible>
                    <Text variant="strong">{title}</Text>
                    <Text>{text}</Text>
                </View>
            ))}
            {notes.length === 0 ? <Text>{t('notes.none')}</Text> : null}
        </SectionCard>
    );
};
