export { Avatar } from './avatar';
export { Banner } from './banner';
export { Button, ButtonRow } from './button';
export { Card, ListCard, ListCardItem } from './card';
export { Chip, ChipButton, ChipRow, ChoiceChip } from './chip';
export { ChoiceList } from './choice-list';
export { DateTimeField } from './date-time-field';
export { FieldError, FieldRow, PickerField, useValidationMessage } from './field';
export { FormScreen } from './form-screen';
export { GateBadge } from './gate-badge';
export { DECORATIVE_ROUTE, Globe, type GlobeRoute } from './globe/globe';
export { BackButton, Header, LargeHeader, navigateBack } from './header';
export { HeroScreen } from './hero-screen';
export { Icon, type IconComponent, IconTile } from './icon';
export { IconButton } from './icon-button';
export { Input } from './input';
export { ListRow } from './list-row';
export { MainTabButton } from './main-tab-button';
export { MenuItem, MenuSheet } from './menu-sheet';
export { PdfViewer } from './pdf-viewer';
export { NotFoundScreen, QueryView, RecordLoader } from './query-view';
export { Footer, LightStatusBar, Screen, ScrollContent } from './screen';
export { SearchField } from './search-field';
export { type PickerOption, SearchPicker } from './search-picker';
export { SectionHeader } from './section-header';
export { type ListSection, SectionList } from './section-list';
export { Sheet } from './sheet';
export { ListSkeleton, Skeleton } from './skeleton';
export { StatGrid, StatTile } from './stat-tile';
export { EmptyState, ErrorState, Halo } from './state-views';
export { TabStrip } from './tab-strip';
export { Text, type TextVariant, useFontStyle } from './text';
export { FormTextField, TextField } from './text-field';
export { createThemedStyles, ThemeScope, useTheme } from './theme';
export { ToastProvider, useToast } from './toast';
export {
  type ColorName,
  getTint,
  GLOBE_COLORS,
  MIN_TARGET_SIZE,
  radius,
  spacing,
  type Theme,
  THEMES,
  type Tone,
} from './tokens';
export { Touchable } from './touchable';
export { useAction, useErrorMessage, type Action } from './use-action';
export { useAppColorScheme } from './use-app-color-scheme';
export { useConfirmation } from './use-confirmation';
export { useCopyText } from './use-copy-text';
export { useDiscardGuard } from './use-discard-guard';
export { usePhoneCall } from './use-phone-call';
