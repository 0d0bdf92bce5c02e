import type { Foot, ZoneName } from '../contract';

/** The box of one sole. The paths describe the right sole, seen from above with the toes up. */
export const SOLE_WIDTH = 120;
export const SOLE_HEIGHT = 300;

export const SOLE_OUTLINE =
    'M42 4C68 4 96 34 107 76C116 110 108 150 102 186C98 212 100 232 97 256C94 282 80 296 62 296' +
    'C42 296 29 280 28 256C27 232 36 210 34 184C32 156 10 134 7 98C4 56 14 4 42 4Z';

/** Regions that the outline clips. The gaps between them show the surface behind the chart. */
export const ZONE_REGIONS: Record<ZoneName, string> = {
    toe: 'M0 0H120V114Q60 100 0 108Z',
    inner: 'M0 112Q31 108 62 109L66 217Q33 217 0 211Z',
    outer: 'M66 109Q93 111 120 118V211Q95 216 70 217Z',
    heel: 'M0 215Q64 227 120 215V300H0Z',
};

/** The middle of each label's top edge. */
const LABEL_ANCHORS: Record<ZoneName, { x: number; y: number }> = {
    toe: { x: 55, y: 44 },
    inner: { x: 41, y: 121 },
    outer: { x: 88, y: 121 },
    heel: { x: 63, y: 234 },
};

export const getLabelAnchor = (foot: Foot, zone: ZoneName): { x: number; y: number } => {
    const { x, y } = LABEL_ANCHORS[zone];
    return { x: foot === 'left' ? SOLE_WIDTH - x : x, y };
};
