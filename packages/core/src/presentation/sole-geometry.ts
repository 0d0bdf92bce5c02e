import type { Foot, ZoneName } from '../contract';

type Box = Record<'x' | 'y' | 'width' | 'height', number>;

/** The box of one sole. The paths describe the right sole, seen from above with the toes up. */
export const SOLE_WIDTH = 120;
export const SOLE_HEIGHT = 300;

export const SOLE_OUTLINE =
    'M42 4C68 4 96 34 107 76C116 110 108 150 102 186C98 212 100 232 97 256C94 282 80 296 62 296' +
    'C42 296 29 280 28 256C27 232 36 210 34 184C32 156 10 134 7 98C4 56 14 4 42 4Z';

/** Regions that the outline clips. The gaps between them show the surface behind the chart. */
export const ZONE_REGIONS: Record<ZoneName, string> = {
    toe: 'M0 0H120V109Q60 102 0 108Z',
    inner: 'M0 112.5Q31 109.6 62.5 109.8L65 217Q33 217 0 211Z',
    outer: 'M66.5 109.8Q93 110 120 113.5V211Q95 216 69 217Z',
    heel: 'M0 215.5Q64 227 120 215.5V300H0Z',
};

/** Rectangles that each cover one zone, and whose shared edges lie in the gaps between zones. */
const ZONE_BOXES: Record<ZoneName, Box> = {
    toe: { x: 3, y: 2, width: 112, height: 107 },
    inner: { x: 3, y: 109, width: 62.75, height: 109 },
    outer: { x: 65.75, y: 109, width: 49.25, height: 109 },
    heel: { x: 24, y: 218, width: 80, height: 80 },
};

export const getZoneBox = (foot: Foot, zone: ZoneName): Box => {
    const box = ZONE_BOXES[zone];
    return foot === 'left' ? { ...box, x: SOLE_WIDTH - box.x - box.width } : box;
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
