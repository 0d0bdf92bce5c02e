/** The share of one foot at which the scale saturates. It is the same for every set. */
export const MAX_HEAT_SHARE = 0.7;

/** Evenly spaced RGB stops of the inferno color map, without its black and its white end. */
const HEAT_STOPS = [
    [43, 11, 87],
    [87, 16, 110],
    [128, 31, 108],
    [171, 47, 94],
    [209, 70, 67],
    [237, 105, 37],
    [251, 149, 8],
    [250, 198, 45],
    [242, 240, 125],
];

export const HEAT_GRADIENT = HEAT_STOPS.map((channels, index) => ({
    offset: index / (HEAT_STOPS.length - 1),
    color: `rgb(${channels.join(', ')})`,
}));

/** From this share on, black text has more contrast than white on the heat color. */
const DARK_LABEL_SHARE = 0.343;

export const getHeatColor = (share: number): string => {
    const position = Math.min(share / MAX_HEAT_SHARE, 1) * (HEAT_STOPS.length - 1);
    const stopIndex = Math.min(Math.floor(position), HEAT_STOPS.length - 2);
    const channels = HEAT_STOPS[stopIndex].map((start, channelIndex) =>
        Math.round(
            start + (HEAT_STOPS[stopIndex + 1][channelIndex] - start) * (position - stopIndex),
        ),
    );
    return `rgb(${channels.join(', ')})`;
};

export const getHeatLabelColor = (share: number): string =>
    share < DARK_LABEL_SHARE ? '#ffffff' : '#000000';
