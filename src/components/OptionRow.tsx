import { useState } from 'react';
import { OptionSheet, Row, ValuePill, type Option, type RowProps } from '../ui';

export interface OptionRowProps<Value> extends Pick<RowProps, 'title' | 'hint' | 'icon'> {
  options: ReadonlyArray<Option<Value>>;
  value: Value;
  onChange: (value: Value) => void;
}

/** A row whose value is chosen from a sheet. */
export function OptionRow<Value>({ options, value, onChange, ...labels }: OptionRowProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  const valueText = options.find(option => option.value === value)?.label ?? '';
  return (
    <>
      <Row
        {...labels}
        trailing={
          <ValuePill label={labels.title} value={valueText} onPress={() => setIsOpen(true)} />
        }
      />
      <OptionSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={labels.title}
        options={options}
        value={value}
        onSelect={onChange}
      />
    </>
  );
}
