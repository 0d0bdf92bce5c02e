/** @jsxRuntime automatic */
/** @jsxImportSource preact */
import {
    createFormatters,
    createTranslator,
    type ExerciseSummary,
    type Formatters,
    getReportedShare,
    getSessionStart,
    getWorkSetNumber,
    joinFacts,
    summarizeSession,
    sumTotals,
    type TrainingSession,
    type Translate,
} from '@solemap/core';
import type { FastifyReply } from 'fastify';
import type { VNode } from 'preact';

import { negotiateLanguage } from '../../language';
import { Page, sendPage } from '../../pages/page';
import type { SharedSummary } from './service';
import { SetBalanceChart, SoleClipPath, SolePair } from './summary-charts';
import { getSummaryStyles } from './summary-styles';

/** A printed page outlives its day. With this `today`, every date is absolute and has its year. */
const EPOCH_DAY = '1970-01-01';

interface ExerciseSectionProps {
    summary: ExerciseSummary;
    format: Formatters;
}

const ExerciseSection = ({ summary, format }: ExerciseSectionProps): VNode => (
    <section className="exercise">
        <div className="card">
            {summary.overline ? <small>{summary.overline}</small> : null}
            <h2>{summary.headline}</h2>
            <p className="muted">{summary.detail}</p>
            {summary.chart ? <SetBalanceChart chart={summary.chart} /> : null}
        </div>
        {summary.visits.length > 0 ? (
            <div className="card comparison">
                <div className="visits">
                    {summary.visits.map((visit) => (
                        <div key={visit.label} role="img" aria-label={visit.summary}>
                            <small>{visit.label}</small>
                            <SolePair shares={visit.distribution} />
                            <b>{format.formatShortBalance(visit.distribution.leftShare)}</b>
                        </div>
                    ))}
                </div>
                <p>{summary.comparison}</p>
            </div>
        ) : null}
    </section>
);

interface SessionProps {
    session: TrainingSession;
    t: Translate;
    format: Formatters;
}

const Totals = ({ session, t, format }: SessionProps): VNode => {
    const { setCount, repCount, volumeKg } = sumTotals(session.sets);
    const totals = [
        [t('total.sets'), format.formatNumber(setCount)],
        [t('total.reps'), format.formatNumber(repCount)],
        [t('summary.volume'), format.formatMass(volumeKg)],
    ];
    return (
        <dl className="totals">
            {totals.map(([label, value]) => (
                <div key={label}>
                    <dt className="label">{label}</dt>
                    <dd>{value}</dd>
                </div>
            ))}
        </dl>
    );
};

const SetList = ({ session: { mode, sets }, t, format }: SessionProps): VNode => (
    <section className="card sets">
        <h2 className="label">{joinFacts(t('summary.setBySet'), t('summary.balance'))}</h2>
        <ol>
            {sets.map((set) => (
                <li key={set.index}>
                    <span className="set-number">
                        {format.formatShortSetNumber(getWorkSetNumber(set, sets))}
                    </span>
                    <SolePair shares={set.hasSensorFault ? null : set} />
                    <div className="set-text">
                        <b>
                            {joinFacts(
                                set.exercise !== mode && t(`mode.${set.exercise}`),
                                format.formatSetTitle(set),
                            )}
                        </b>
                        <small>
                            {joinFacts(format.formatTime(set), format.formatSetHeadline(set))}
                        </small>
                        <small>{format.formatSetMarks(set)}</small>
                    </div>
                    <span className="set-balance">
                        {format.formatShortBalance(getReportedShare(set, 'leftShare'))}
                    </span>
                </li>
            ))}
        </ol>
    </section>
);

export const sendSummaryPage = (
    reply: FastifyReply,
    { session, earlierSessions, displayName, ...settings }: SharedSummary,
): FastifyReply => {
    const language = negotiateLanguage(settings.locale);
    const t = createTranslator(language);
    const format = createFormatters({ ...settings, t, today: EPOCH_DAY });
    const title = format.formatSessionTitle(session);
    const start = getSessionStart(session);
    const isUtc = start.utcOffsetMinutes === null && settings.timeZone === 'UTC';
    const startTime = format.formatDayAndTime(start) + (isUtc ? '\u00a0UTC' : '');

    return sendPage(
        reply,
        <Page
            language={language}
            title={joinFacts(title, format.formatRelativeDay(start))}
            styles={getSummaryStyles(session)}
        >
            <SoleClipPath />
            <header>
                <h1>{title}</h1>
                <p className="muted">{joinFacts(startTime, session.kioskName, displayName)}</p>
            </header>
            {summarizeSession(session, earlierSessions, { t, format }).map((summary) => (
                <ExerciseSection key={summary.exercise} summary={summary} format={format} />
            ))}
            {session.coachNote ? (
                <section className="card note">
                    <h2 className="label">{t('summary.coachNote')}</h2>
                    <p>{session.coachNote}</p>
                </section>
            ) : null}
            <Totals session={session} t={t} format={format} />
            <SetList session={session} t={t} format={format} />
            <footer className="label">{t('disclaimer')}</footer>
        </Page>,
    );
};
