import Check from 'lucide-react-native/icons/check';
import { ListCard } from '../content/Card';
import { Icon, type IconComponent } from '../content/Icon';
import { Row } from '../content/Row';
import { Sheet, type SheetProps } from './Sheet';

export interface Option<Value> {
  value: Value;
  label: string;
  hint?: string;
  icon?: IconComponent;
}

interface OptionSheetProps<Value> extends Pick<SheetProps, 'isOpen' | 'onClose' | 'title'> {
  options: ReadonlyArray<Option<Value>>;
  /** The current choice. Without it, the options are a menu of buttons. */
  value?: Value;
  /** Called after `onClose`. */
  onSelect: (value: Value) => void;
}

export function OptionSheet<Value>({
  options,
  value,
  onSelect,
  ...props
}: OptionSheetProps<Value>) {
  const isMenu = value === undefined;
  return (
    <Sheet {...props}>
      <ListCard role={isMenu ? undefined : 'radiogroup'}>
        {options.map(option => (
          <Row
            key={option.label}
            role={isMenu ? 'button' : 'radio'}
            aria-label={option.label}
            aria-checked={isMenu ? undefined : option.value === value}
            accessibilityHint={option.hint}
            icon={option.icon}
            title={option.label}
            hint={option.hint}
            hasChevron={isMenu}
            trailing={option.value === value && <Icon icon={Check} color="primary" />}
            onPress={() => {
              props.onClose();
              onSelect(option.value);
            }}
          />
        ))}
      </ListCard>
    </Sheet>
  );
}
