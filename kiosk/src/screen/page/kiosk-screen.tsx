import { formatRestDuration, joinFacts } from '@solemap/core';
import type { FunctionComponent } from 'preact';

import type { ScreenState } from '../screen-state';
import { LiveFeet, ResultFeet } from './feet';
import { type Format, useFormat } from './format';
import { Notices } from './notices';
import { PairingCode } from './pairing-code';

type ScreenPart = FunctionComponent<{ state: ScreenState }>;

const formatExercise = ({ t }: Format, pairing: ScreenState['pairing']): string =>
    joinFacts(
        pairing?.mode === 'pt' && t('mode.pt'),
        pairing?.exercise && t(`mode.${pairing.exercise}`),
    );

const formatLoad = ({ t, formatMass }: Format, loadKg: number): string =>
    loadKg === 0 ? t('set.bodyWeight') : formatMass(loadKg);

/** "Squat · 100 kg", or an empty text without an active pairing. */
const formatSetup = (format: Format, pairing: ScreenState['pairing']): string =>
    pairing?.state === 'active'
        ? joinFacts(formatExercise(format, pairing), formatLoad(format, pairing.loadKg))
        : '';

const Header: ScreenPart = ({ state: { pairing, activity, result } }) => {
    const format = useFormat();
    const { t } = format;
    const getSubtitle = (): string => {
        if (result) {
            const { loadKg, reps, delivery } = result;
            const title =
                loadKg === null
                    ? t('count.reps', { count: reps })
                    : format.formatSetTitle({ loadKg, reps });
            return joinFacts(title, t(`delivery.${delivery}`));
        }
        if (activity === 'lifting') return formatSetup(format, pairing) || t('unlinked.short');
        return formatExercise(format, pairing);
    };
    return (
        <header>
            <h1>
                {pairing?.state === 'active'
                    ? pairing.displayName || t('ready.anonymous')
                    : t('appName')}
            </h1>
            <p className="caption" role="status">
                {getSubtitle()}
            </p>
        </header>
    );
};

/** Is as large as the width of its column allows. */
const Figure: FunctionComponent<{ text: string }> = ({ text }) => (
    <p className="figure" style={{ '--length': text.length }} data-testid="figure">
        {text}
    </p>
);

const Message: FunctionComponent<{ title: string; hint: string }> = ({ title, hint }) => (
    <>
        <h2 className="message">{title}</h2>
        <p className="caption">{hint}</p>
    </>
);

const Summary: ScreenPart = ({
    state: { pairing, nonce, activity, repCount, result, platformStatus },
}) => {
    const format = useFormat();
    const { t } = format;
    if (activity === 'lifting') {
        return (
            <>
                <Figure text={format.formatNumber(repCount)} />
                <p className="caption large">{format.formatRepsSoFar(repCount)}</p>
            </>
        );
    }
    if (result) {
        const { overview } = result;
        return (
            <>
                {!overview.hasSensorFault && (
                    <Figure text={format.formatShortBalance(overview.leftShare)} />
                )}
                <h2>{format.formatSetHeadline(overview)}</h2>
            </>
        );
    }
    if (pairing?.state === 'active') {
        const load = formatLoad(format, pairing.loadKg);
        const hint =
            platformStatus?.isInterrupted || platformStatus?.problem ? '' : t('ready.hint');
        if (pairing.loadKg === 0) return <Message title={load} hint={hint} />;
        return (
            <>
                <Figure text={load} />
                <p className="caption">{hint}</p>
            </>
        );
    }
    if (pairing) return <Message title={t('pending.title')} hint={t('pending.hint')} />;
    if (nonce) return <Message title={t('unlinked.title')} hint={t('unlinked.hint')} />;
    return <Message title={t('unlinked.short')} hint={t('unlinked.noCodeHint')} />;
};

const Footer: ScreenPart = ({ state: { pairing, canUnlink, result } }) => {
    const format = useFormat();
    const { t } = format;
    // A request fails only when the kiosk has stopped, which the page then shows.
    const endPairing = (): void =>
        void fetch(`pairings/${pairing?.id}`, { method: 'DELETE' }).catch(() => {});
    return (
        <footer>
            {result && (
                <div>
                    <p className="caption">
                        <strong>{formatRestDuration(result.restMs)}</strong> {t('result.rest')}
                    </p>
                    {pairing && (
                        <p className="caption small">
                            {t('result.next', { setup: formatSetup(format, pairing) })}
                        </p>
                    )}
                </div>
            )}
            {canUnlink && (
                <button type="button" onClick={endPairing}>
                    {t('unlink')}
                </button>
            )}
        </footer>
    );
};

export const KioskScreen: ScreenPart = ({ state }) => {
    const { result, activity, nonce } = state;
    return (
        <main>
            <div className="stage">
                <Header state={state} />
                <div className="summary">
                    <Summary state={state} />
                </div>
                {result && !result.overview.hasSensorFault && (
                    <ResultFeet overview={result.overview} />
                )}
                {!result && activity !== 'empty' && <LiveFeet />}
                <PairingCode nonce={nonce} />
                <Footer state={state} />
            </div>
            <Notices state={state} />
        </main>
    );
};

export const StoppedScreen: FunctionComponent = () => {
    const { t } = useFormat();
    return (
        <main>
            <h1>{t('appName')}</h1>
            <div className="summary" role="alert">
                <Message title={t('stopped.title')} hint={t('stopped.hint')} />
            </div>
        </main>
    );
};
