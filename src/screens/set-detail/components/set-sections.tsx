import {
    analyzeSet,
    type FrameChannels,
    listCountedReps,
    type SetSummary,
    toSessionSet,
} from '@solemap/core';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { type FC, type PropsWithChildren, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { PressableCard } from '@/components/primitives/card';
import { Chip } from '@/components/primitives/chip';
import { Icon } from '@/components/primitives/icon';
import { Text } from '@/components/primitives/text';
import { CoachNote } from '@/components/sessions/coach-note';
import { DeleteSetButton } from '@/components/sets/delete-set-button';
import { MeasuredLoadNotice } from '@/components/sets/measured-load-notice';
import { navigateBack } from '@/navigation/navigate-back';
import { useEarlierSets } from '@/queries/history';

import { useGuide } from '../hooks/use-guide';
import { MAX_HEADER_TAG_COUNT } from '../layout';
import { usePlayback } from '../playback/playback-context';
import { AfterFirstFrame } from './after-first-frame';
import { BalanceCard } from './balance-card';
import { CogCard } from './cog-card';
import { CompareCard } from './compare-card';
import { GuideCard } from './guide-card';
import { MeasurementsCard } from './measurements-card';
import { ReferenceNotesCard } from './reference-notes-card';
import { RepChangesCard } from './rep-changes-card';
import { RepTableCard } from './rep-table-card';
import { SolesCard } from './soles-card';
import { SpeedCard } from './speed-card';
import { UsualRangeCard } from './usual-range-card';
import { ZoneGraphCard } from './zone-graph-card';

const styles = StyleSheet.create((theme) => ({
    tags: { flexDirection: 'row', flexWrap: 'wrap', gap: theme.space(2) },
    disclosure: { flexDirection: 'row', alignItems: 'center' },
    disclosureTexts: { flex: 1 },
}));

const MoreNumbers: FC<PropsWithChildren> = ({ children }) => {
    const { t } = useTranslation('setDetail');
    const [isExpanded, setIsExpanded] = useState(false);
    return (
        <>
            <PressableCard
                aria-expanded={isExpanded}
                style={styles.disclosure}
                onPress={() => setIsExpanded(!isExpanded)}
            >
                <View style={styles.disclosureTexts}>
                    <Text variant="strong">{t('more.title')}</Text>
                    <Text variant="caption" tone="muted">
                        {t('more.description')}
                    </Text>
                </View>
                <Icon source={isExpanded ? ChevronUp : ChevronDown} />
            </PressableCard>
            {isExpanded ? children : null}
        </>
    );
};

interface SetSectionsProps {
    set: SetSummary;
    channels: FrameChannels | undefined;
    /** Replaces the charts that need `channels` while there are none. */
    framesFallback: ReactNode;
}

export const SetSections: FC<SetSectionsProps> = ({ set, channels, framesFallback }) => {
    const [isGuideOpen, setIsGuideOpen] = useGuide();
    const earlierSets = useEarlierSets(set);
    const selectedRep = usePlayback((state) => state.selectedRep);
    const countedReps = listCountedReps(set);
    const selectionAnalysis =
        channels && selectedRep
            ? analyzeSet(channels, [selectedRep], { ...set, excludedRepIndexes: [] })
            : set.analysis;
    const sessionSet = toSessionSet(set);

    return (
        <>
            <MeasuredLoadNotice set={sessionSet} sessionId={set.sessionId} />
            <SolesCard
                set={set}
                selectionAnalysis={selectionAnalysis}
                earlierSets={earlierSets}
                channels={channels}
                onToggleGuide={() => setIsGuideOpen(!isGuideOpen)}
            />
            {isGuideOpen ? <GuideCard onClose={() => setIsGuideOpen(false)} /> : null}
            {set.tags.length > MAX_HEADER_TAG_COUNT ? (
                <View style={styles.tags}>
                    {set.tags.map((tag) => (
                        <Chip key={tag} label={tag} />
                    ))}
                </View>
            ) : null}
            <AfterFirstFrame>
                {channels && !set.hasSensorFault ? (
                    <BalanceCard exercise={set.exercise} channels={channels} reps={countedReps} />
                ) : null}
                {set.hasSensorFault ? null : <SpeedCard set={set} />}
                <ReferenceNotesCard set={sessionSet} />
                {channels ? (
                    <>
                        <ZoneGraphCard channels={channels} reps={countedReps} />
                        <CogCard
                            exercise={set.exercise}
                            reps={countedReps}
                            selectionAnalysis={set.hasSensorFault ? null : selectionAnalysis}
                            channels={channels}
                        />
                    </>
                ) : (
                    framesFallback
                )}
                <RepTableCard key={set.exercise} set={set} isSelectable={channels !== undefined} />
                <CoachNote sessionId={set.sessionId} />
                <CompareCard set={sessionSet} earlierSets={earlierSets} />
                {set.hasSensorFault ? null : (
                    <MoreNumbers>
                        <RepChangesCard analysis={set.analysis} />
                        <UsualRangeCard set={sessionSet} earlierSets={earlierSets} />
                        <MeasurementsCard
                            exercise={set.exercise}
                            selectionAnalysis={selectionAnalysis}
                        />
                    </MoreNumbers>
                )}
                <DeleteSetButton
                    set={sessionSet}
                    sessionId={set.sessionId}
                    onDeleted={navigateBack}
                />
            </AfterFirstFrame>
        </>
    );
};
