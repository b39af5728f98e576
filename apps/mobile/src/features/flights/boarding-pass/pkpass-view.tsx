import type { AttachmentFile } from '@business-travel/domain/attachments';
import type { Barcode } from '@business-travel/domain/flights';
import { IsoDateSchema, IsoTimeSchema } from '@business-travel/domain/time';
import { useQuery } from '@tanstack/react-query';
import { Image } from 'expo-image';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Plane from 'lucide-react-native/icons/plane';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import * as v from 'valibot';
import { joinDetails, useFormatter } from '../../../i18n';
import { useAccountServices, useLocalQuery } from '../../../services';
import {
  Banner,
  Button,
  ErrorState,
  GLOBE_COLORS,
  Icon,
  radius,
  Skeleton,
  spacing,
  Text,
  THEMES,
  ThemeScope,
} from '../../../ui';
import type { PassField } from './parse-pkpass';
import { barcodeImagesQuery, fetchBarcodeImage, readPkpass } from './pass-files';

const BARCODE_HEIGHTS: Record<Barcode['format'], number> = {
  PKBarcodeFormatAztec: 240,
  PKBarcodeFormatQR: 240,
  PKBarcodeFormatPDF417: 150,
  PKBarcodeFormatCode128: 120,
};
const LOCAL_TIMESTAMP = /^(\d{4}-\d\d-\d\d)T(\d\d:\d\d)/;

function BarcodeImage({ attachmentId, barcode }: { attachmentId: string; barcode: Barcode }): ReactElement {
  const { t } = useTranslation(['flights', 'common']);
  const account = useAccountServices();
  const uri = useLocalQuery(barcodeImagesQuery).data?.[attachmentId];
  const { isError, refetch } = useQuery({
    queryKey: ['barcode-image', attachmentId],
    queryFn: () => fetchBarcodeImage(account, attachmentId, barcode),
    gcTime: 0,
  });
  const height = BARCODE_HEIGHTS[barcode.format];
  if (uri)
    return (
      <Image
        source={{ uri }}
        accessible
        accessibilityLabel={t('pass.barcode')}
        contentFit="contain"
        cachePolicy="none"
        style={{ height }}
      />
    );
  if (!isError) return <Skeleton height={height} />;
  return (
    <Banner icon={CloudOff} tone="warning" title={t('pass.barcodePending')}>
      <Button
        variant="surface"
        size="compact"
        label={t('common:actions.retry')}
        onPress={() => void refetch()}
      />
    </Banner>
  );
}

function Field({
  field: { label, value },
  variant,
}: {
  field: PassField;
  variant: 'display' | 'headline';
}): ReactElement {
  const { formatDate, formatTime } = useFormatter();
  const [, date, time] = LOCAL_TIMESTAMP.exec(value) ?? [];
  const isTimestamp = v.is(IsoDateSchema, date) && v.is(IsoTimeSchema, time);
  return (
    <View style={styles.field}>
      <Text variant="caption" color="textSecondary">
        {label}
      </Text>
      <Text variant={variant}>{isTimestamp ? joinDetails(formatDate(date), formatTime(time)) : value}</Text>
    </View>
  );
}

/** The barcode is always on a light panel, because scanners need dark bars on white. */
export function PkpassView({ file }: { file: AttachmentFile }): ReactElement {
  const { t } = useTranslation('flights');
  const account = useAccountServices();
  const {
    data: pass,
    isPending,
    refetch,
  } = useQuery({ queryKey: ['pkpass', file.id], queryFn: () => readPkpass(account, file), gcTime: 0 });
  if (isPending) return <Skeleton height={420} borderRadius={radius.card} />;
  if (!pass) return <ErrorState message={t('pass.unreadable')} onRetry={() => void refetch()} />;
  const [origin, destination] = pass.routeFields;
  return (
    <View style={styles.pass}>
      <ThemeScope scheme="dark">
        <View style={styles.itinerary}>
          <Text variant="bodyStrong" color="accent">
            {pass.organizationName}
          </Text>
          <View style={styles.route}>
            {origin && <Field field={origin} variant="display" />}
            <Icon icon={Plane} color="accent" size={24} isDirectional />
            {destination && <Field field={destination} variant="display" />}
          </View>
          <View style={styles.details}>
            {pass.detailFields.map((field, index) => (
              <Field key={index} field={field} variant="headline" />
            ))}
          </View>
        </View>
      </ThemeScope>
      <ThemeScope scheme="light">
        <View style={styles.barcode}>
          <BarcodeImage attachmentId={file.id} barcode={pass.barcode} />
        </View>
      </ThemeScope>
    </View>
  );
}

const styles = StyleSheet.create({
  pass: { overflow: 'hidden', borderRadius: radius.card },
  itinerary: { gap: spacing.lg, padding: 20, backgroundColor: GLOBE_COLORS.sea },
  barcode: { padding: 20, backgroundColor: THEMES.light.colors.surface },
  route: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: spacing.md },
  details: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xxl, rowGap: spacing.md },
  field: { flexShrink: 1 },
});
