import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { SlotProps } from '../../services';
import { Chip, ChipButton } from '../../ui';
import { useTripEntryPresentation } from './entry-presentation';

export function VisaBadge({ plan }: SlotProps['tripBadge']): ReactNode {
  const { t } = useTranslation('visas');
  const presentation = useTripEntryPresentation(plan);
  if (!presentation) return null;
  const { outcome, icon, tone } = presentation;
  return (
    <ChipButton
      icon={icon}
      tone={tone}
      label={t(`badges.${outcome}`)}
      onPress={() => router.push(`/visas?tripId=${plan.trip.id}`)}
    />
  );
}

/** Only for a trip that needs action before departure. */
export function VisaRowBadge({ plan }: SlotProps['tripRowBadge']): ReactNode {
  const { t } = useTranslation('visas');
  const presentation = useTripEntryPresentation(plan);
  if (presentation?.tone !== 'warning' && presentation?.tone !== 'danger') return null;
  return (
    <View style={styles.rowBadge}>
      <Chip tone={presentation.tone} label={t(`badges.${presentation.outcome}`)} />
    </View>
  );
}

const styles = StyleSheet.create({ rowBadge: { flexShrink: 1 } });
