/**
 * Returns the gain of each sensor with which every weighing sums to `weightN`. `deltas[i][j]` is the
 * response of sensor j to the weight on sensor i: a plate passes some of it to the other corners.
 */
export const solveGains = (deltas: number[][], weightN: number): number[] => {
    const rows = deltas.map((row) => [...row, weightN]);
    // Gauss-Jordan elimination. Each row's largest value is on the diagonal, so it needs no pivoting.
    for (const pivot of rows.keys()) {
        const pivotRow = rows[pivot].map((value) => value / rows[pivot][pivot]);
        for (const [index, row] of rows.entries()) {
            rows[index] =
                index === pivot
                    ? pivotRow
                    : row.map((value, column) => value - row[pivot] * pivotRow[column]);
        }
    }
    return rows.map((row) => row[deltas.length]);
};
