import type { Point } from '../analysis';

const roundCoordinate = (value: number): number => Math.round(value * 10) / 10;

/** SVG path data for `polylines`. With round line caps, a polyline of one point draws as a dot. */
export const toPathData = (
    polylines: readonly (readonly Point[])[],
    projectPoint: (point: Point) => Point,
): string =>
    polylines
        .filter((points) => points.length > 0)
        .map((points) => {
            const coordinates = points.map((point) => {
                const { x, y } = projectPoint(point);
                return `${roundCoordinate(x)} ${roundCoordinate(y)}`;
            });
            return `M${coordinates.join('L')}${points.length === 1 ? 'h0.1' : ''}`;
        })
        .join('');
