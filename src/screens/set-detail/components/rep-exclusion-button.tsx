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
    const otherIndexes = set.excludedRepIndexes.filter((repIndex) => repIndex !== index);
    return (
        <SetUpdateButton
            // A new key drops the error of a request whose reply was lost, once its change shows.
            key={`${index}-${isExcluded}`}
            set={toSessionSet(set)}
            sessionId={set.sessionId}
            changes={{ excludedRepIndexes: isExcluded ? otherIndexes : [...otherIndexes, index] }}
            variant="secondary"
            icon={isExcluded ? Undo : Ban}
            label={t(isExcluded ? 'exclusion.undo' : 'exclusion.label')}
            successMessage={t(isExcluded ? 'exclusion.undone' : 'exclusion.done', { index })}
        />
    );
};
