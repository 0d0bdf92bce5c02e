import type { FC } from 'react';

import { Text, type TextProps } from './text';

interface HeadingProps extends TextProps {
    /** 1 for a screen's title, 2 for a section or card. */
    level?: 1 | 2;
}

export const Heading: FC<HeadingProps> = ({ level = 2, ...props }) => (
    <Text role="heading" aria-level={level} variant="heading" {...props} />
);
