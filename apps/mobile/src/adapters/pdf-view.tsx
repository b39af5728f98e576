import type { ReactElement } from 'react';
import PdfRendererView from 'react-native-pdf-renderer';
import type { PdfViewProps } from '../ports/media';
import { spacing, useTheme } from '../ui';

export function NativePdfView({ uri, onPageChange, onError }: PdfViewProps): ReactElement {
  const { colors } = useTheme();
  return (
    <PdfRendererView
      source={uri}
      distanceBetweenPages={spacing.md}
      onPageChange={onPageChange}
      onError={onError}
      style={{ backgroundColor: colors.background }}
    />
  );
}
