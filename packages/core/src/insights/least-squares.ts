export type Matrix = number[][];

/** A column is linearly dependent if elimination leaves less than this fraction of it. */
const RANK_TOLERANCE = 1e-9;

/** Returns XᵀX of `rows`, which must not be empty. */
export const getCrossProducts = (rows: Matrix): Matrix => {
    const products = rows[0].map(() => rows[0].map(() => 0));
    for (let first = 0; first < products.length; first++) {
        for (let second = 0; second <= first; second++) {
            let sum = 0;
            for (let index = 0; index < rows.length; index++) {
                sum += rows[index][first] * rows[index][second];
            }
            products[first][second] = products[second][first] = sum;
        }
    }
    return products;
};

/**
 * Regresses the other columns of `products` on `columns`, by Gauss-Jordan elimination. In `matrix`,
 * the rows of `columns` hold the coefficients, and the other rows the residual cross products. A
 * linearly dependent column is skipped, and does not count in `rank`.
 */
export const eliminateColumns = (
    products: Matrix,
    columns: readonly number[],
): { matrix: Matrix; rank: number } => {
    let matrix = products;
    let rank = 0;
    for (const column of columns) {
        const pivot = matrix[column][column];
        if (pivot <= RANK_TOLERANCE * Math.max(1, products[column][column])) continue;
        const pivotRow = matrix[column].map((value) => value / pivot);
        matrix = matrix.map((row, rowIndex) =>
            rowIndex === column
                ? pivotRow
                : row.map((value, index) => value - row[column] * pivotRow[index]),
        );
        rank++;
    }
    return { matrix, rank };
};
