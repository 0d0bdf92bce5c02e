import { FEET, joinFacts } from '@solemap/core';
import type { FunctionComponent } from 'preact';

import type { SensorFault } from '../../forces/fault-monitor';
import type { InputProblem } from '../../input/input-problem';
import type { PlatformStatus } from '../../platform-reader';
import type { ScreenState } from '../screen-state';
import { type Format, useFormat } from './format';

interface Notice {
    title: string;
    hint: string;
}

const createNotice = (
    { t }: Format,
    name: 'offline' | 'unauthorized' | 'noSignal' | 'disk',
): Notice => ({
    title: t(`notice.${name}.title`),
    hint: t(`notice.${name}.hint`),
});

const formatProblem = ({ t, formatNumber }: Format, problem: InputProblem): string =>
    problem.kind === 'noSamples'
        ? t('notice.input.noSamples')
        : t(`notice.input.${problem.kind}`, {
              rate: formatNumber(problem.rateHz),
              limit: formatNumber(
                  problem.kind === 'rateTooLow' ? problem.minRateHz : problem.maxRateHz,
              ),
          });

/** "Left foot: toe, heel · Right foot: heel". */
const formatSensors = ({ t }: Format, faults: SensorFault[]): string =>
    joinFacts(
        ...FEET.map((foot) => {
            const positions = faults
                .filter((fault) => fault.foot === foot)
                .map(({ position }) => t(`sensorPosition.${position}`));
            return positions.length > 0 && `${t(`foot.${foot}`)}: ${positions.join(', ')}`;
        }),
    );

const getPlatformNotice = (
    format: Format,
    { isInterrupted, problem, faults }: PlatformStatus,
): Notice | null => {
    const { t } = format;
    if (isInterrupted) return createNotice(format, 'noSignal');
    if (problem) return { title: t('notice.input.title'), hint: formatProblem(format, problem) };
    if (faults.length === 0) return null;
    return {
        title: t('notice.sensor.title', { count: faults.length }),
        hint: t('notice.sensor.hint', { sensors: formatSensors(format, faults) }),
    };
};

export const Notices: FunctionComponent<{ state: ScreenState }> = ({ state }) => {
    const format = useFormat();
    const { t } = format;
    const { platformStatus, connectionStatus, hasWriteFailed, setCounts } = state;
    const notices = [
        platformStatus && getPlatformNotice(format, platformStatus),
        (connectionStatus === 'offline' || connectionStatus === 'unauthorized') &&
            createNotice(format, connectionStatus),
        hasWriteFailed && createNotice(format, 'disk'),
    ];
    const facts = joinFacts(
        setCounts.refused > 0 && t('notice.refused', { count: setCounts.refused }),
        setCounts.damaged > 0 && t('notice.damaged', { count: setCounts.damaged }),
    );
    return (
        <div className="notices" role="alert">
            {notices.map(
                (notice) =>
                    notice && (
                        <p key={notice.title} className="notice">
                            <strong>{notice.title}</strong> <span>{notice.hint}</span>
                        </p>
                    ),
            )}
            {facts && <p className="caption small">{t('notice.staff', { facts })}</p>}
        </div>
    );
};
