import type { RepSpan } from '@solemap/core';
import { type FC, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PagerRow } from '@/components/buttons/pager-row';
import { Text } from '@/components/primitives/text';

import { usePlayback } from '../playback/playback-context';
import { getRepPosition } from '../playback/playback-store';

const PAGE_SIZE = 12;

interface RepPagerProps {
    repBoundaries: RepSpan[];
    header?: ReactNode;
    renderRow: (rep: RepSpan, isCurrent: boolean) => ReactNode;
}

/** Shows one page of reps, and turns to the page of the selected or playing rep. */
export const RepPager: FC<RepPagerProps> = ({ repBoundaries, header, renderRow }) => {
    const { t } = useTranslation('setDetail');
    // Scrubbing a long set would turn a page on every sample of the clock.
    const currentRepIndex = usePlayback(
        (state) =>
            (state.selectedRep ?? (state.isScrubbing ? null : getRepPosition(state, repBoundaries)))
                ?.repIndex,
    );
    const [pageIndex, setPageIndex] = useState(0);
    const [previousRepIndex, setPreviousRepIndex] = useState<number>();
    if (currentRepIndex !== previousRepIndex) {
        setPreviousRepIndex(currentRepIndex);
        if (currentRepIndex) setPageIndex(Math.floor((currentRepIndex - 1) / PAGE_SIZE));
    }

    const total = repBoundaries.length;
    const offset = pageIndex * PAGE_SIZE;
    const last = Math.min(total, offset + PAGE_SIZE);
    return (
        <View>
            {total > PAGE_SIZE ? (
                <PagerRow
                    previousLabel={t('table.previous')}
                    nextLabel={t('table.next')}
                    isFirst={pageIndex === 0}
                    isLast={last === total}
                    onStep={(direction) => setPageIndex(pageIndex + direction)}
                >
                    <Text isCentered variant="label">
                        {t('table.page', { first: offset + 1, last, total })}
                    </Text>
                </PagerRow>
            ) : null}
            {header}
            {repBoundaries
                .slice(offset, last)
                .map((rep) => renderRow(rep, rep.repIndex === currentRepIndex))}
        </View>
    );
};
