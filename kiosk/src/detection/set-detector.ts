import { getMean, MAX_FRAME_COUNT, MAX_REP_COUNT } from '@solemap/core';

import { isStanding } from './body-weight';
import { findNextPull, findPull, getSetupForce } from './find-pull';
import { findSquat } from './find-squat';
import { countSamples, ForceHistory } from './force-history';
import { GRAVITY_MPS2 } from './gravity';
import { measurePulls } from './measure-pulls';
import { measureSquats } from './measure-squats';
import { isDescending } from './onset';
import { getRelativeError, isWeightReleased, isWeightSupported, type ProvisionalRep } from './reps';
import { findRestPoint, type RestPoint } from './rest-points';
import { getRise, getVelocity, type Trajectory } from './trajectory';
import type { SetDetector, SetDetectorOptions } from './types';

export const createSetDetector = ({ getExercise, onEvent }: SetDetectorOptions): SetDetector => {
    const history = new ForceHistory();
    let restPoints: RestPoint[] = [];
    let firstIndex = 0;
    let firstMs = 0;
    let emptyCount = 0;
    let bodyN = 0;
    let startIndex: number | null = null;
    let onsetIndex = -1e9;
    let reps: ProvisionalRep[] = [];
    let kind = 'squat';
    let isLight = false;
    let pending: ProvisionalRep | null = null;
    let lockout: Trajectory;

    const close = (why: string): void => {
        if (startIndex === null) return;
        const bounds = {
            startIndex,
            endIndex: Math.min(history.lastIndex, startIndex + MAX_FRAME_COUNT - 1),
        };
        let measured = (kind === 'squat' ? measureSquats : measurePulls)(reps, bounds);
        measured = measured.filter((r) => r.displacementM >= 0.15);
        if (reps.length) {
            firstIndex = Math.max(firstIndex, reps.at(-1)!.top.index);
        }
        reps = [];
        startIndex = null;
        if (measured.length < (isLight ? 2 : 1)) return onEvent({ type: 'setCanceled' });
        const t = (index: number): number => firstMs + index * 20;
        const weightN = getMean(measured.map((r) => r.trajectory.weightN));
        onEvent({
            type: 'setEnded',
            startMs: t(Math.max(bounds.startIndex, measured[0].startIndex - 25)),
            endMs: t(Math.min(bounds.endIndex, measured.at(-1)!.endIndex + 25)),
            reps: measured.map((r) => ({
                startMs: t(r.startIndex),
                bottomMs: t(r.bottomIndex),
                endMs: t(r.endIndex),
                displacementM: +r.displacementM.toFixed(3),
            })),
            systemMassKg: +(weightN / GRAVITY_MPS2).toFixed(1),
            bodyMassKg:
                bodyN && bodyN < weightN - 50 ? +(bodyN / GRAVITY_MPS2).toFixed(1) : undefined,
        });
    };
    const open = (index: number): void => {
        if (startIndex !== null) return;
        startIndex = Math.max(firstIndex, index - 100);
        onEvent({ type: 'setStarted', startMs: firstMs + startIndex * 20 });
    };
    const add = (rep: ProvisionalRep, repKind: string, light = false): void => {
        const last = reps.at(-1);
        const isSame = last && rep.bottomIndex < last.top.index;
        if (isSame && (repKind !== kind || rep.cost >= last.cost)) return;
        if (isSame) reps.pop();
        else if (
            last &&
            (repKind !== kind || getRelativeError(rep.top.weightN, last.top.weightN) > 0.06)
        )
            close('other');
        open(rep.startIndex);
        if (!reps.length) isLight = light;
        kind = repKind;
        reps.push(rep);
        lockout = rep.top;
        if (!isSame) onEvent({ type: 'repCounted', repCount: reps.length });
    };
    const update = (): void => {
        const now = history.lastIndex;
        const last = reps.at(-1);
        if (now % 6 === 0) {
            const rest = findRestPoint(history, firstIndex);
            if (rest) {
                restPoints.push(rest);
                if (!bodyN && isStanding(rest)) bodyN = rest.trajectory.weightN;
            }
        }
        const oldest = Math.max(
            firstIndex,
            now - 600,
            last && now > last.top.index + 30
                ? last.top.index - 10
                : (reps.at(-2)?.top.index ?? 0) - 10,
        );
        while (restPoints.length && restPoints[0].trajectory.index < oldest) restPoints.shift();

        if (!last || kind === 'squat') {
            const anchors = restPoints.map((r) => r.trajectory);
            anchors.push(
                ...reps
                    .slice(-2)
                    .map((r) => r.top)
                    .filter((t) => t.index >= oldest),
            );
            for (const anchor of anchors) {
                const rep = findSquat(anchor);
                if (rep && (!pending || rep.cost < pending.cost)) pending = rep;
                if (
                    rep &&
                    getRise(anchor, rep.bottomIndex, rep.top.index) > 0.6 * rep.displacementM &&
                    Math.abs(getVelocity(anchor, rep.top.index)) < 0.3
                ) {
                    add(rep, 'squat');
                }
            }
            if (pending && isWeightSupported(history, pending.top.weightN)) {
                add(pending, 'squat');
                pending = null;
            }
            if (pending && (isWeightReleased(pending.top) || pending.top.index < firstIndex))
                pending = null;
        }
        let next: ProvisionalRep | null = null;
        if (last && kind === 'pull') {
            next = findNextPull(lockout, reps[0].displacementM);
            if (next) add(next, 'pull');
        }
        if (!next) {
            const cur = reps.at(-1);
            const from = Math.max(
                firstIndex,
                (kind === 'pull' && reps.length === 1 ? undefined : cur)?.top.index ?? 0,
            );
            const pull = findPull(history, from);
            if (pull) {
                const { weightN } = pull.top;
                const setupN = getSetupForce(pull, firstIndex);
                const light = weightN - Math.max(setupN, Math.min(bodyN, setupN + 200)) < 265;
                const ok =
                    setupN < 0.87 * weightN &&
                    (!light ||
                        ((!cur || (isLight && kind === 'pull')) &&
                            weightN > bodyN + 80 &&
                            history.getImbalance(pull.bottomIndex) < 0.2));
                if (ok) add(pull, 'pull', light);
            }
        }
        if (isDescending(history, restPoints)) {
            onsetIndex = now;
            open(now - 100);
        }
        const cur = reps.at(-1);
        if (startIndex === null) return;
        if (!cur) {
            if (now > onsetIndex + 400) close('timeout');
            return;
        }
        if (
            kind === 'squat' &&
            isWeightReleased(cur.top) &&
            history.getRecentForce(30) < 0.92 * cur.top.weightN
        )
            close('rack');
        else if (now > cur.top.index + 750 && now > Math.min(onsetIndex, cur.top.index + 750) + 400)
            close('timeout');
    };
    const finishSet = (): void => {
        close('finish');
        history.clear();
        restPoints = [];
        firstIndex = emptyCount = bodyN = 0;
        onsetIndex = -1e9;
        pending = null;
    };
    return {
        pushSample: ({ timeMs, totalN, leftN }) => {
            const isEmpty = totalN < 255;
            if (history.lastIndex < 0) {
                if (isEmpty) return;
                firstMs = timeMs;
            }
            history.pushForce(totalN, leftN);
            emptyCount = isEmpty ? emptyCount + 1 : 0;
            if (emptyCount > countSamples(0.8)) return finishSet();
            if (totalN < 60) firstIndex = history.lastIndex;
            if (history.lastIndex % 2 === 0) update();
        },
        finishSet,
    };
};
