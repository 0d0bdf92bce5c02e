import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';
import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus';

export interface Random {
    drawUniform: (min: number, max: number) => number;
    /** Draws from a normal distribution with a mean of 0. */
    drawGaussian: (standardDeviation: number) => number;
}

export const createRandom = (seed: number): Random => {
    const generator = xoroshiro128plus(seed);
    // The first outputs for neighboring seeds are correlated without a jump.
    generator.jump();
    return {
        drawUniform: (min, max) => min + (max - min) * uniformFloat64(generator),
        drawGaussian: (standardDeviation) =>
            standardDeviation *
            Math.sqrt(-2 * Math.log(1 - uniformFloat64(generator))) *
            Math.cos(2 * Math.PI * uniformFloat64(generator)),
    };
};
