import {
    listRepShifts,
    PHASE_ORDERS,
    type Point,
    type RepAnalysis,
    type SetSummary,
} from '@solemap/core';
import { type FC, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PagerRow } from '@/components/buttons/pager-row';
import { SegmentedControl } from '@/components/buttons/segmented-control';
import { Text } from '@/components/primitives/text';

import { useCurrentRepIndex } from '../hooks/use-current-rep-index';
import { usePhaseLabels } from '../hooks/use-phase-labels';
import { usePlaybackActions } from '../playback/playback-context';
import { RepTableHeader, RepTableRow } from './rep-table-rows';
import { SectionCard } from './section-card';

const PAGE_SIZE = 12;

interface PagerProps {
    pageIndex: number;
    repCount: number;
    onChange: (pageIndex: number) => void;
}

const Pager: FC<PagerProps> = ({ pageIndex, repCount, onChange }) => {
    const { t } = useTranslation('setDetail');
    const last = Math.min(repCount, (pageIndex + 1) * PAGE_SIZE);
    return (
        <PagerRow
            previousLabel={t('table.previous')}
            nextLabel={t('table.next')}
            isFirst={pageIndex === 0}
            isLast={last === repCount}
            onStep={(direction) => onChange(pageIndex + direction)}
        >
            <Text isCentered variant="label">
                {t('table.page', { first: pageIndex * PAGE_SIZE + 1, last, total: repCount })}
            </Text>
        </PagerRow>
    );
};

interface RepTableProps {
    reps: RepAnalysis[];
    shifts: (Point | null)[];
    currentRepIndex: number | null;
    onSelect?: (repIndex: number) => void;
}

/** Shows one page of reps, and turns to the page of the current rep whenever that changes. */
const RepTable: FC<RepTableProps> = ({ reps, shifts, currentRepIndex, onSelect }) => {
    const [pageIndex, setPageIndex] = useState(0);
    const [previousRepIndex, setPreviousRepIndex] = useState<number | null>(null);
    if (currentRepIndex !== previousRepIndex) {
        setPreviousRepIndex(currentRepIndex);
        if (currentRepIndex !== null) setPageIndex(Math.floor((currentRepIndex - 1) / PAGE_SIZE));
    }

    return (
        <View>
            {reps.length > PAGE_SIZE ? (
                <Pager pageIndex={pageIndex} repCount={reps.length} onChange={setPageIndex} />
            ) : null}
            <RepTableHeader />
            {reps.slice(pageIndex * PAGE_SIZE, (pageIndex + 1) * PAGE_SIZE).map((rep, rowIndex) => (
                <RepTableRow
                    key={rowIndex}
                    rep={rep}
                    shift={shifts[rep.repIndex - 1]}
                    isCurrent={rep.repIndex === currentRepIndex}
                    onSelect={onSelect}
                />
            ))}
        </View>
    );
};

interface RepTableCardProps {
    set: SetSummary;
    /** A rep can be selected only when the frames are there to show it. */
    isSelectable: boolean;
}

export const RepTableCard: FC<RepTableCardProps> = ({ set, isSelectable }) => {
    const { t } = useTranslation('setDetail');
    const { selectRep } = usePlaybackActions();
    const phaseLabels = usePhaseLabels(set.exercise);
    const phases = PHASE_ORDERS[set.exercise];
    const [phase, setPhase] = useState(phases[0]);
    const currentRepIndex = useCurrentRepIndex(set.repBoundaries);
    const selectRepIndex = (repIndex: number): void => selectRep(set.repBoundaries[repIndex - 1]);

    return (
        <SectionCard title={t('table.title')} testID="rep-table-card">
            <RepTable
                reps={set.analysis.perRep}
                shifts={listRepShifts(set.analysis, phase)}
                currentRepIndex={currentRepIndex}
                onSelect={isSelectable ? selectRepIndex : undefined}
            />
            <SegmentedControl
                isOnCard
                label={t('table.phase')}
                options={phases.map((value) => ({ value, label: phaseLabels[value] }))}
                value={phase}
                onChange={setPhase}
            />
            <Text isCentered variant="caption" tone="muted">
                {t(`table.${phase}Shifts`)}
            </Text>
        </SectionCard>
    );
};
