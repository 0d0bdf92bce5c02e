import { listRepShifts, PHASE_ORDERS, type SetSummary } from '@solemap/core';
import { type FC, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SegmentedControl } from '@/components/buttons/segmented-control';
import { Text } from '@/components/primitives/text';
import { useFormat } from '@/hooks/use-format';

import { usePhaseLabels } from '../hooks/use-phase-labels';
import { usePlayback, usePlaybackActions } from '../playback/playback-context';
import { RepExclusionButton } from './rep-exclusion-button';
import { RepPager } from './rep-pager';
import { RepTableHeader, RepTableRow } from './rep-table-rows';
import { SectionCard } from './section-card';

interface RepTableCardProps {
    set: SetSummary;
    /** A rep can be selected only when the frames are there to show it. */
    isSelectable: boolean;
}

export const RepTableCard: FC<RepTableCardProps> = ({ set, isSelectable }) => {
    const { t } = useTranslation(['setDetail', 'setActions']);
    const { formatNumber } = useFormat();
    const { selectRep } = usePlaybackActions();
    const hasSelection = usePlayback((state) => state.selectedRep !== null);
    const phaseLabels = usePhaseLabels(set.exercise);
    const phases = PHASE_ORDERS[set.exercise];
    const [phase, setPhase] = useState(phases[0]);
    const { perRep } = set.analysis;
    const shifts = listRepShifts(set.analysis, phase);

    return (
        <SectionCard title={t('table.title')} testID="rep-table-card">
            <RepPager
                repBoundaries={set.repBoundaries}
                header={<RepTableHeader />}
                renderRow={(rep, isCurrent) => {
                    const index = perRep.findIndex(({ repIndex }) => repIndex === rep.repIndex);
                    return (
                        <RepTableRow
                            key={rep.repIndex}
                            rep={rep}
                            analysis={perRep[index]}
                            shift={shifts[index]}
                            isCurrent={isCurrent}
                            onSelect={isSelectable ? selectRep : undefined}
                        />
                    );
                }}
            />
            {set.missedRepCount > 0 ? (
                <Text variant="caption">
                    {`${t('setActions:missedReps.label')}: ${formatNumber(set.missedRepCount)}`}
                </Text>
            ) : null}
            <SegmentedControl
                isOnCard
                label={t('table.phase')}
                options={phases.map((value) => ({ value, label: phaseLabels[value] }))}
                value={phase}
                onChange={setPhase}
            />
            <Text isCentered variant="caption" tone="muted">
                {t(`table.${phase}Shifts`)}
                {isSelectable && !hasSelection ? `\n${t('exclusion.hint')}` : null}
            </Text>
            <RepExclusionButton set={set} />
        </SectionCard>
    );
};
