import { describe, expect, it } from 'vitest';

import { GRAVITY_MPS2 } from './detection/trajectory';
import { describeFault } from './forces/fault-monitor';
import {
    expectSimilarSets,
    generateRows,
    joinRows,
    matchWithin,
    runPipeline,
} from './input/testing/run-pipeline';

describe.each([
    ['zones', 'left toe'],
    ['plates', 'left front outer'],
])('forces on %s', (platformKind, firstSensorName) => {
    const {
        platform,
        rows,
        sets: [trueSet],
        findRowIndex,
    } = generateRows({ platformKind });
    const { sensors } = platform;
    const repRowIndex = findRowIndex(trueSet.reps[1].startMs + 400);
    const standingRowIndex = findRowIndex(trueSet.reps[0].startMs - 400);

    /** Renumbers the time column, so that rows can be spliced. */
    const runRows = (variantRows, variantPlatform = platform) =>
        runPipeline(
            variantPlatform,
            joinRows(variantRows.map((row, index) => row.with(0, index * 12.5))),
        );
    const mapCells = (row, mapCell) => [
        row[0],
        ...sensors.map((sensor) => mapCell(row[sensor.column], sensor)),
    ];
    const addMass = (row, massKg) =>
        mapCells(row, (value, { newtonsPerUnit }) =>
            Math.round(value + (massKg * GRAVITY_MPS2) / sensors.length / newtonsPerUnit),
        );
    const createStillRows = (durationS, massKg = 0) =>
        Array.from({ length: durationS * 80 }, (_, index) => addMass(rows[index % 97], massKg));
    const clean = runRows(rows);

    describe.each([8_388_607, -8_388_608, 0, -1])('one sample of %d', (value) => {
        it.each([
            ['one cell', (row) => row.with(4, value)],
            ['all cells', (row) => mapCells(row, () => value)],
            ['all columns', (row) => row.map(() => value)],
        ])('has no effect in %s', (_, editRow) => {
            const indexes = [0, 40, repRowIndex, repRowIndex + 2, rows.length - 1];
            const result = runPipeline(
                platform,
                joinRows(rows.map((row, index) => (indexes.includes(index) ? editRow(row) : row))),
            );
            expectSimilarSets(result, clean);
            expect(result.faultLists).toEqual([]);
            expect(result.frames.map(({ pressure }) => pressure.cogX)).toEqual(
                clean.frames.map(({ pressure }) => matchWithin(pressure.cogX, 0.05)),
            );
        });
    });

    it('shows a shift of the load within two samples', () => {
        const shiftedRow = mapCells(addMass(rows[0], 80), (value, { foot, newtonsPerUnit }) =>
            Math.round(value + (foot === 'left' ? 40 : -40) / newtonsPerUnit),
        );
        const { frames } = runRows([...createStillRows(1, 80), ...Array(9).fill(shiftedRow)]);
        // The frame of 980 ms is emitted when the second shifted sample, of 1012.5 ms, arrives.
        expect(frames.find(({ pressure }) => pressure.cogX < -0.3).timeMs).toBe(980);
    });

    describe('tare', () => {
        it.each([20, -40])('removes a drift of %d kg from before the start', (driftKg) => {
            expectSimilarSets(runRows(rows.map((row) => addMass(row, driftKg))), clean);
        });

        it('follows a drift that adds up to more than a person', () => {
            const driftRows = createStillRows(200).map((row, index) => addMass(row, index / 400));
            const result = runRows([...driftRows, ...rows.map((row) => addMass(row, 40))]);
            expectSimilarSets(result, runRows([...createStillRows(200), ...rows]));
            expect(result.frames.at(-1).isOccupied).toBe(false);
        });

        it.each([
            ['stays', 25],
            ['is removed', 0],
        ])('ignores a 25 kg plate that is left on the platform and %s', (_, remainingKg) => {
            const plateRows = [
                ...createStillRows(2),
                ...createStillRows(3, 25),
                ...createStillRows(1, remainingKg),
            ];
            const result = runRows([...plateRows, ...rows.map((row) => addMass(row, remainingKg))]);
            expectSimilarSets(result, runRows([...createStillRows(6), ...rows]));
            expect(result.frames.findIndex(({ isOccupied }) => isOccupied)).toBeGreaterThan(300);
        });

        it('never tares a 30 kg person who stands still from the start', () => {
            const { frames } = runRows(createStillRows(120, 30));
            expect(frames.filter(({ isOccupied }) => !isOccupied)).toEqual([]);
        });

        it('weighs a lifter who is on the platform at the start', () => {
            const standingRows = Array(800).fill(rows[standingRowIndex]);
            const { sets } = runRows([...standingRows, ...rows.slice(standingRowIndex)]);
            expect(sets).toMatchObject([{ reps: 3, systemMassKg: expect.closeTo(138, 0) }]);
        });

        it('takes a flight of 0.7 s for neither stepping off nor a moment to tare', () => {
            // Were the rebound of −20 kg tared, the 10 kg that stay would count as a person.
            const { frames } = runRows([
                ...createStillRows(2, 70),
                ...createStillRows(0.7, -20),
                ...createStillRows(2, 70),
                ...createStillRows(1, 10),
            ]);
            expect(frames.find(({ isOccupied }) => !isOccupied).timeMs).toBeCloseTo(5600, -2);
        });
    });

    describe('faults', () => {
        const overrideCell = (startIndex, value, endIndex = Infinity) =>
            rows.map((row, index) =>
                index >= startIndex && index < endIndex ? row.with(1, value) : row,
            );

        it.each([
            ['stuck', 'at its zero from the start', overrideCell(0, rows[0][1])],
            ['stuck', 'at 0 from the start', overrideCell(0, 0)],
            ['stuck', 'at -1 within a rep', overrideCell(repRowIndex, -1)],
            ['stuck', 'at its load within a rep', overrideCell(repRowIndex, rows[repRowIndex][1])],
            ['saturated', 'from the start', overrideCell(0, 8_388_607)],
            ['saturated', 'within a rep', overrideCell(repRowIndex, -8_388_608)],
        ])('names a sensor that is %s %s, and marks the set', (kind, _, variantRows) => {
            const { faultLists, sets, frames } = runRows(variantRows);
            expect(faultLists.map((faults) => faults.map(describeFault))).toEqual([
                [`The ${firstSensorName} sensor (column 1) is ${kind}`],
            ]);
            expect(sets).toMatchObject([{ hasSensorFault: true }]);
            expect(frames.at(-1).isOccupied).toBe(false);
        });

        it('clears the fault once the sensor recovers', () => {
            const { faultLists, sets } = runRows([
                ...overrideCell(repRowIndex, 8_388_607, repRowIndex + 20),
                ...rows,
            ]);
            expect(faultLists.map((faults) => faults.length)).toEqual([1, 0]);
            expect(sets.map(({ hasSensorFault }) => hasSensorFault)).toEqual([true, false]);
        });

        it.each([0.01, 0.1, 1])('sees no fault in values that are rounded to %d kg', (stepKg) => {
            const newtonsPerUnit = stepKg * GRAVITY_MPS2;
            const { faultLists, sets } = runRows(
                rows.map((row) =>
                    mapCells(row, (value, sensor) =>
                        Math.round(
                            ((value - sensor.zeroValue) * sensor.newtonsPerUnit) / newtonsPerUnit,
                        ),
                    ),
                ),
                {
                    ...platform,
                    sensors: sensors.map((sensor) => ({ ...sensor, newtonsPerUnit, zeroValue: 0 })),
                },
            );
            expect(faultLists).toEqual([]);
            expect(sets).toMatchObject([{ reps: 3 }]);
        });

        it('marks a set whose sensor fails after the last detected rep', () => {
            const startIndex = findRowIndex(trueSet.reps[2].endMs + 1200);
            const { sets } = runRows(overrideCell(startIndex, 8_388_607));
            expect(sets).toMatchObject([{ reps: 3, hasSensorFault: true }]);
        });

        if (platformKind === 'plates') {
            it('names a corner that prints only noise, and still counts the reps', () => {
                const { faultLists, sets } = runRows(
                    rows.map((row, index) => row.with(1, rows[index % 97][1])),
                );
                expect(faultLists).toMatchObject([[{ column: 1, kind: 'stuck' }]]);
                expect(sets).toMatchObject([{ reps: 3, hasSensorFault: true }]);
            });
            return;
        }

        it.each([
            ['prints its zero without noise', 5000, (value) => (Math.abs(value) < 500 ? 0 : value)],
            ['is clamped at 0', 0, (value) => Math.max(0, value)],
        ])('sees no fault in an unloaded toe sensor that %s', (_, zeroValue, limitValue) => {
            const variantRows = rows
                .map((row) =>
                    mapCells(row, (value, sensor) =>
                        Math.round((value - sensor.zeroValue) * sensor.newtonsPerUnit * 200),
                    ),
                )
                .map((row) => row.with(1, 0).with(2, row[1] + row[2]))
                .map((row) => mapCells(row, (value) => zeroValue + limitValue(value)));
            const { faultLists, sets } = runRows(variantRows, {
                ...platform,
                sensors: sensors.map((sensor) => ({ ...sensor, newtonsPerUnit: 0.005, zeroValue })),
            });
            expect(faultLists).toEqual([]);
            expect(sets).toMatchObject([{ reps: 3, hasSensorFault: false }]);
        });
    });
});
