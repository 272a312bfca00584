import { type ReactNode, useState } from 'react';

import { ChipButton } from './ChipButton';
import { type Option, OptionSheet } from './OptionSheet';

type FilterMenuProps<Value> = {
  title: string;
  /** The option whose value is `undefined` turns the filter off. */
  options: readonly Option<Value | undefined>[];
  value: Value | undefined;
  onChange(value: Value | undefined): void;
};

/** A chip that shows the selected option and opens the list of options. */
export function FilterMenu<Value>({
  title,
  options,
  value,
  onChange,
}: FilterMenuProps<Value>): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption =
    value === undefined ? undefined : options.find((option) => option.value === value);
  return (
    <>
      <ChipButton
        label={selectedOption?.label ?? title}
        isSelected={selectedOption !== undefined}
        hasMenu
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        title={title}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        options={options}
        value={value}
        onChange={onChange}
      />
    </>
  );
}
