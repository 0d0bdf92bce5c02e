import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { RadioRow } from '@/components/layout/radio-row';
import { Sheet } from '@/components/overlays/sheet';
import type { IconSource } from '@/components/primitives/icon';
import { Text } from '@/components/primitives/text';

import { ActionRow } from './action-row';

interface ChoiceRowProps<Option> {
    icon: IconSource;
    title: string;
    /** Rendered above the `options`. */
    hint?: string;
    options: readonly Option[];
    value: Option;
    getOptionName: (option: Option) => string;
    onChange: (option: Option) => void;
}

/** Shows `value`, and opens a sheet of the `options`. */
export const ChoiceRow = <Option extends string | number>({
    icon,
    title,
    hint,
    options,
    value,
    getOptionName,
    onChange,
}: ChoiceRowProps<Option>): ReactNode => {
    const [isOpen, setIsOpen] = useState(false);

    const selectOption = (option: Option): void => {
        onChange(option);
        setIsOpen(false);
    };

    return (
        <>
            <ActionRow
                icon={icon}
                title={title}
                description={getOptionName(value)}
                onPress={() => setIsOpen(true)}
            />
            <Sheet isOpen={isOpen} title={title} onClose={() => setIsOpen(false)}>
                {hint ? <Text tone="muted">{hint}</Text> : null}
                <View role="radiogroup" aria-label={title}>
                    {options.map((option) => (
                        <RadioRow
                            key={option}
                            isSelected={option === value}
                            title={getOptionName(option)}
                            onPress={() => selectOption(option)}
                        />
                    ))}
                </View>
            </Sheet>
        </>
    );
};
