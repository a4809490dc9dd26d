import type { ReactElement } from 'react';
import { BottomSheet } from './BottomSheet';
import { Column } from './Column';
import type { Option } from './option';
import { OptionRow } from './OptionRow';

interface OptionSheetProps<Value> {
  title: string;
  options: Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
  onClose: () => void;
}

export function OptionSheet<Value>({
  title,
  options,
  value,
  onChange,
  onClose,
}: OptionSheetProps<Value>): ReactElement {
  return (
    <BottomSheet title={title} onClose={onClose}>
      <Column role="radiogroup" aria-label={title}>
        {options.map(option => (
          <OptionRow
            key={String(option.value)}
            role="radio"
            label={option.label}
            description={option.description}
            isChecked={option.value === value}
            onPress={() => {
              onClose();
              onChange(option.value);
            }}
          />
        ))}
      </Column>
    </BottomSheet>
  );
}
