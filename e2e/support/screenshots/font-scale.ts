interface ReactFiber {
    return: ReactFiber | null;
    memoizedProps: { allowFontScaling?: boolean; maxFontSizeMultiplier?: number } | null;
}

/**
 * Runs in the page. Emulates the phone's font scale, which react-native-web ignores. As on a phone,
 * SVG text keeps its size, and `maxFontSizeMultiplier` and `allowFontScaling` limit the scale.
 */
export const applyFontScale = (fontScale: number): void => {
    // A finished animation overrides styles without changing the attributes that React owns.
    const animationId = 'font-scale';
    for (const animation of document.getAnimations()) {
        if (animation.id === animationId) animation.cancel();
    }
    if (fontScale === 1) return;

    // These props never reach the DOM, so they are read from the element's React ancestors.
    const getScaleLimit = (element: Element): number => {
        const fiberEntry = Object.entries(element).find(([key]) => key.startsWith('__reactFiber$'));
        for (let fiber: ReactFiber | null = fiberEntry?.[1]; fiber; fiber = fiber.return) {
            const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
            if (allowFontScaling === false) return 1;
            if (maxFontSizeMultiplier) return maxFontSizeMultiplier;
        }
        return Infinity;
    };

    const textElements = [...document.querySelectorAll('body :not(svg *)')].filter(
        (element) =>
            element.matches('input, textarea, [dir="auto"]') ||
            [...element.childNodes].some((node) => node instanceof Text),
    );
    // Every size is read before any is changed, since nested text inherits its parent's.
    const keyframes = textElements.map((element) => {
        const scale = Math.min(fontScale, getScaleLimit(element));
        const { fontSize, lineHeight } = getComputedStyle(element);
        return {
            fontSize: `calc(${fontSize} * ${scale})`,
            lineHeight: lineHeight === 'normal' ? lineHeight : `calc(${lineHeight} * ${scale})`,
        };
    });
    textElements.forEach((element, index) => {
        element.animate(keyframes[index], { id: animationId, fill: 'forwards' });
    });
};
