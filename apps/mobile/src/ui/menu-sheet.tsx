import { createContext, use, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { Card } from './card';
import { IconTile, type IconComponent } from './icon';
import { ListRow } from './list-row';
import { Sheet } from './sheet';
import { spacing, type Tone } from './tokens';

const SelectItemContext = createContext<(action: () => void) => void>((action) => action());

interface MenuSheetProps {
  title: string;
  onClose: () => void;
  /** `MenuItem` elements. */
  children: ReactNode;
}

/** A sheet of actions. It closes before the chosen action runs. */
export function MenuSheet({ title, onClose, children }: MenuSheetProps): ReactElement {
  const [isDismissing, setIsDismissing] = useState(false);
  const selectedActionRef = useRef<() => void>(undefined);

  function runSelectedAction(): void {
    onClose();
    selectedActionRef.current?.();
  }

  function selectItem(action: () => void): void {
    selectedActionRef.current = action;
    // iOS drops a share sheet, picker or modal that is presented while another is being dismissed.
    if (Platform.OS === 'ios') setIsDismissing(true);
    else runSelectedAction();
  }

  return (
    <Sheet title={title} isVisible={!isDismissing} onClose={onClose} onDismiss={runSelectedAction}>
      <SelectItemContext value={selectItem}>
        <Card style={styles.items}>{children}</Card>
      </SelectItemContext>
    </Sheet>
  );
}

interface MenuItemProps {
  icon: IconComponent;
  label: string;
  description?: string;
  tone?: Tone;
  onPress: () => void;
}

export function MenuItem({
  icon,
  label,
  description,
  tone = 'accent',
  onPress,
}: MenuItemProps): ReactElement {
  const selectItem = use(SelectItemContext);
  return (
    <ListRow
      leading={<IconTile icon={icon} tone={tone} />}
      title={label}
      titleColor={tone === 'danger' ? 'danger' : 'text'}
      subtitle={description}
      trailing={null}
      onPress={() => selectItem(onPress)}
    />
  );
}

const styles = StyleSheet.create({ items: { gap: 0, padding: 0, paddingVertical: spacing.xs } });
