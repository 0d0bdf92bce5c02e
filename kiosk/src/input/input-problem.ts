export type InputProblem =
    | { kind: 'rateTooLow'; rateHz: number; minRateHz: number }
    | { kind: 'rateTooHigh'; rateHz: number; maxRateHz: number }
    | { kind: 'noSamples'; cause: string };

export const describeInputProblem = (problem: InputProblem): string => {
    switch (problem.kind) {
        case 'rateTooLow':
            return `The input has ${problem.rateHz} samples a second, but at least ${problem.minRateHz} are needed. Raise the board's rate (an HX711 sends 80 with its RATE pin high), or correct time.unit in the platform file.`;
        case 'rateTooHigh':
            return `The input has ${problem.rateHz} samples a second, but at most ${problem.maxRateHz} are supported. Lower the board's rate, correct time.column and time.unit in the platform file, or remove thousands separators.`;
        case 'noSamples':
            return `No samples found: ${problem.cause}.`;
    }
};
