/** Sending only the edited fields leaves what another phone has changed in the others. */
export const pickChanges = <Values extends object>(
    values: Values,
    initialValues: Record<keyof NoInfer<Values>, unknown>,
): Partial<Values> =>
    Object.fromEntries(
        Object.entries(values).filter(
            ([key, value]) =>
                value !== undefined &&
                JSON.stringify(value) !== JSON.stringify(initialValues[key as keyof Values]),
        ),
    ) as Partial<Values>;
