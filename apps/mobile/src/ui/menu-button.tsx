import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { IconComponent } from './icon';
import { IconButton } from './icon-button';
import { MenuSheet } from './menu-sheet';

interface MenuButtonProps {
  title: string;
  /** Both default to those of "More actions". */
  icon?: IconComponent;
  accessibilityLabel?: string;
  /** `MenuItem` elements. */
  children: ReactNode;
}

/** A header button that opens a `MenuSheet`. */
export function MenuButton({
  title,
  icon = Ellipsis,
  accessibilityLabel,
  children,
}: MenuButtonProps): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <IconButton
        icon={icon}
        accessibilityLabel={accessibilityLabel ?? t('actions.more')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <MenuSheet title={title} onClose={() => setIsOpen(false)}>
          {children}
        </MenuSheet>
      )}
    </>
  );
}
