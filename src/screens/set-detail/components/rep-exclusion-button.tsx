import { type SetSummary, toSessionSet } from '@solemap/core';
import Ban from 'lucide-react-native/icons/ban';
import Undo from 'lucide-react-native/icons/undo-2';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';

import { SetUpdateButton } from '@/components/sets/set-update-button';

import { usePlayback } from '../playback/playback-context';

/** Takes the selected rep out of the set's count and analysis, or puts it back. */
export const RepExclusionButton: FC<{ set: SetSummary }> = ({ set }) => {
    const { t } = useTranslation('setDetail');
    const index = usePlayback((state) => state.selectedRep?.repIndex);
    if (index === undefined) return null;

    const isExcluded = set.excludedRepIndexes.includes(index);
    const excludedRepIndexes = set.repBoundaries
        .map(({ repIndex }) => repIndex)
        .filter((repIndex) =>
            repIndex === index ? !isExcluded : set.excludedRepIndexes.includes(repIndex),
        );
    return (
        <SetUpdateButton
            set={toSessionSet(set)}
            sessionId={set.sessionId}
            changes={{ excludedRepIndexes }}
            variant="secondary"
            icon={isExcluded ? Undo : Ban}
            label={t(isExcluded ? 'exclusion.undo' : 'exclusion.label')}
            successMessage={t(isExcluded ? 'exclusion.undone' : 'exclusion.done', { index })}
        />
    );
};
