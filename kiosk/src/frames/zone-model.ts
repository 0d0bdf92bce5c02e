import type { Zones } from '@solemap/core';

export const FOOT_LENGTH_MM = 270;
/** The distance of the toe and heel anchors from the foot's center, in foot lengths. */
export const END_ANCHOR_OFFSET = 0.35;
const EDGE_ANCHOR_OFFSET = 0.14;
/** The shares of an edge zone and an end zone when the center of pressure is the foot's center. */
const EDGE_PRIOR = 0.15;
const END_PRIOR = 0.35;
/** The center of pressure is clamped to this fraction of the anchors' polygon. */
const MAX_EXTENT = 0.98;

const SQUARED_PRIOR_RATIO = (EDGE_PRIOR / END_PRIOR) ** 2;

/**
 * Splits a foot's force over four anchors, with the maximum-entropy weights (relative to the priors)
 * whose centroid is the center of pressure. The offsets are measured from the foot's center.
 */
export const estimateZoneForces = (forceN: number, outwardMm: number, forwardMm: number): Zones => {
    const unclampedX = outwardMm / (EDGE_ANCHOR_OFFSET * FOOT_LENGTH_MM);
    const unclampedY = forwardMm / (END_ANCHOR_OFFSET * FOOT_LENGTH_MM);
    const scale = Math.min(1, MAX_EXTENT / (Math.abs(unclampedX) + Math.abs(unclampedY)));
    const x = unclampedX * scale;
    const y = unclampedY * scale;

    // The centroid fixes outer − inner = x and toe − heel = y. Maximum entropy adds
    // inner × outer = SQUARED_PRIOR_RATIO × toe × heel, a quadratic in toe + heel.
    const constantTerm = 1 - x * x + SQUARED_PRIOR_RATIO * y * y;
    const endShare = constantTerm / (1 + Math.sqrt(1 - (1 - SQUARED_PRIOR_RATIO) * constantTerm));
    return {
        toe: (forceN * (endShare + y)) / 2,
        heel: (forceN * (endShare - y)) / 2,
        inner: (forceN * (1 - endShare - x)) / 2,
        outer: (forceN * (1 - endShare + x)) / 2,
    };
};
