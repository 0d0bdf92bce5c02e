/** Joins the parts that apply into one line, such as "Squat · Set 3". */
export const joinFacts = (...facts: (string | false | null | undefined)[]): string =>
    facts.filter(Boolean).join(' · ');
