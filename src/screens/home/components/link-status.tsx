import { getDayKey, type Pairing } from '@solemap/core';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';

import { useModeLabel } from '@/components/pairing/use-mode-label';
import { useFormat } from '@/hooks/use-format';
import { useToday } from '@/hooks/use-today';
import { joinFacts } from '@/locale/join-facts';
import { useNextLoadKg } from '@/queries/pairing-load';
import { useWorkout } from '@/queries/workout';

import { LinkCard } from './link-card';

const ActiveLinkCard: FC<{ pairing: Pairing }> = ({ pairing }) => {
    const { t } = useTranslation('home');
    const { formatMass } = useFormat();
    const description = joinFacts(useModeLabel(pairing), formatMass(useNextLoadKg()));
    return (
        <LinkCard
            isLive
            title={t('link.active', { kioskName: pairing.kioskName })}
            description={description}
            href="/live"
        />
    );
};

export const LinkStatus: FC = () => {
    const { t } = useTranslation(['home', 'live', 'chooseMode']);
    const today = useToday();
    const { data: workout, errorUpdateCount } = useWorkout();

    if (!workout)
        return <LinkCard title={t(errorUpdateCount > 0 ? 'link.unknown' : 'link.checking')} />;
    const { pairing } = workout;
    if (!pairing) return <LinkCard title={t('live:link.none')} />;

    const { state, kioskName, endReason, endedAt } = pairing;
    if (state === 'active') return <ActiveLinkCard pairing={pairing} />;
    if (state === 'pending') {
        return (
            <LinkCard
                isLive
                title={t('chooseMode:title')}
                description={t('link.pending', { kioskName })}
                href="/choose-mode"
            />
        );
    }

    const wasInterruptedToday =
        endReason && endReason !== 'user' && endedAt && getDayKey(endedAt) === today;
    if (!wasInterruptedToday) return <LinkCard title={t('live:link.none')} />;
    return (
        <LinkCard
            title={t('live:link.none')}
            description={t(`live:endReason.${endReason}`, { kioskName })}
            href="/live"
        />
    );
};
