export { Avatar } from './avatar';
export { Banner } from './banner';
export { Button, ButtonRow } from './button';
export { Card, ListCard, ListCardItem } from './card';
export { CardHeading } from './card-heading';
export { Chip, ChipButton, ChipRow, ChoiceChip } from './chip';
export { ChoiceChips } from './choice-chips';
export { ChoiceList } from './choice-list';
export { DateTimeField } from './date-time-field';
export { FieldError, FieldGroup, FieldRow, useValidationMessage } from './field';
export { createFormResolver } from './form-resolver';
export { FormScreen } from './form-screen';
export { GateBadge } from './gate-badge';
export { DECORATIVE_ROUTE, Globe, type GlobeRoute } from './globe/globe';
export { BackButton, Header, LargeHeader, navigateBack } from './header';
export { HeroScreen } from './hero-screen';
export { Icon, type IconComponent, IconTile } from './icon';
export { IconButton } from './icon-button';
export { Input } from './input';
export { ListRow, type ListRowProps } from './list-row';
export { MainTabButton } from './main-tab-button';
export { MenuButton } from './menu-button';
export { MenuItem, MenuSheet } from './menu-sheet';
export { ModalScreen } from './modal-screen';
export { PdfViewer } from './pdf-viewer';
export { PickerField } from './picker-field';
export { ProgressBar } from './progress-bar';
export { NotFoundScreen, QueryView, RecordLoader } from './query-view';
export { Footer, LightStatusBar, Screen, ScrollContent } from './screen';
export { SearchField } from './search-field';
export { SearchModal, type SearchModalProps } from './search-modal';
export { SearchPicker } from './search-picker';
export { SectionHeader } from './section-header';
export { type ListSection, SectionList } from './section-list';
export { Sheet } from './sheet';
export { ListSkeleton, RowsSkeleton, Skeleton, Spinner } from './skeleton';
export { StackedBar } from './stacked-bar';
export { StatGrid, StatTile } from './stat-tile';
export { EmptyState, ErrorState, Halo, OfflineState } from './state-views';
export { TabStrip } from './tab-strip';
export { MAX_FONT_SCALES, Text, type TextVariant, useFontStyle } from './text';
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
export { useAndroidBackButton } from './use-android-back-button';
export { useAppColorScheme } from './use-app-color-scheme';
export { useConfirmation, useDeleteConfirmation, useDiscardConfirmation } from './use-confirmation';
export { useCopyText } from './use-copy-text';
export { useDiscardGuard } from './use-discard-guard';
export { useInlineAction } from './use-inline-action';
export { useIsLargeText } from './use-is-large-text';
export { useOpenUrl, usePhoneCall } from './use-open-url';
export { VirtualList } from './virtual-list';
