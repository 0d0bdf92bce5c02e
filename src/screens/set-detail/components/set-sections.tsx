import { analyzeSet, type FrameChannels, type SetSummary, toSessionSet } from '@solemap/core';
import type { FC, ReactNode } from 'react';

import { CoachNote } from '@/components/sessions/coach-note';
import { DeleteSetButton } from '@/components/sets/delete-set-button';
import { navigateBack } from '@/navigation/navigate-back';
import { useEarlierSets } from '@/queries/history';

import { useGuide } from '../hooks/use-guide';
import { usePlayback } from '../playback/playback-context';
import { AfterFirstFrame } from './after-first-frame';
import { CogCard } from './cog-card';
import { CompareCard } from './compare-card';
import { GuideCard } from './guide-card';
import { MeasurementsCard } from './measurements-card';
import { ReferenceNotesCard } from './reference-notes-card';
import { RepChangesCard } from './rep-changes-card';
import { RepTableCard } from './rep-table-card';
import { SolesCard } from './soles-card';
import { UsualRangeCard } from './usual-range-card';
import { ZoneGraphCard } from './zone-graph-card';

interface SetSectionsProps {
    set: SetSummary;
    channels: FrameChannels | undefined;
    /** Replaces the charts that need `channels` while there are none. */
    framesFallback: ReactNode;
}

export const SetSections: FC<SetSectionsProps> = ({ set, channels, framesFallback }) => {
    const [isGuideOpen, setIsGuideOpen] = useGuide();
    const earlierSets = useEarlierSets(set.recordedAt);
    const selectedRep = usePlayback((state) => state.selectedRep);
    const selectionAnalysis =
        channels && selectedRep ? analyzeSet(channels, [selectedRep]) : set.analysis;
    const sessionSet = toSessionSet(set);

    return (
        <>
            {isGuideOpen ? <GuideCard onClose={() => setIsGuideOpen(false)} /> : null}
            <SolesCard
                set={set}
                selectionAnalysis={selectionAnalysis}
                channels={channels}
                onToggleGuide={() => setIsGuideOpen(!isGuideOpen)}
            />
            <AfterFirstFrame>
                {channels ? (
                    <>
                        <ZoneGraphCard channels={channels} repBoundaries={set.repBoundaries} />
                        <CogCard
                            set={set}
                            selectionAnalysis={selectionAnalysis}
                            channels={channels}
                        />
                    </>
                ) : (
                    framesFallback
                )}
                <RepTableCard key={set.exercise} set={set} isSelectable={channels !== undefined} />
                <ReferenceNotesCard analysis={set.analysis} />
                <CoachNote sessionId={set.sessionId} />
                <RepChangesCard analysis={set.analysis} />
                <CompareCard set={sessionSet} earlierSets={earlierSets} />
                <MeasurementsCard exercise={set.exercise} selectionAnalysis={selectionAnalysis} />
                <UsualRangeCard set={sessionSet} earlierSets={earlierSets} />
                <DeleteSetButton
                    set={sessionSet}
                    sessionId={set.sessionId}
                    onDeleted={navigateBack}
                />
            </AfterFirstFrame>
        </>
    );
};
