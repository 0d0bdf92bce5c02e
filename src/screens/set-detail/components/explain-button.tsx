import { type FC, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Sheet } from '@/components/overlays/sheet';
import { Pressable, type PressableProps } from '@/components/primitives/pressable';
import { Text } from '@/components/primitives/text';

interface ExplainButtonProps extends PressableProps {
    title: string;
    value?: string;
    explanation: string;
}

/** Wraps a number or a column header, and opens its explanation on a tap. */
export const ExplainButton: FC<ExplainButtonProps> = ({ title, value, explanation, ...props }) => {
    const { t } = useTranslation('setDetail');
    const [isOpen, setIsOpen] = useState(false);
    return (
        <>
            <Pressable
                accessibilityHint={t('explainHint')}
                onPress={() => setIsOpen(true)}
                {...props}
            />
            <Sheet isOpen={isOpen} title={title} onClose={() => setIsOpen(false)}>
                {value ? <Text variant="title">{value}</Text> : null}
                <Text>{explanation}</Text>
            </Sheet>
        </>
    );
};
