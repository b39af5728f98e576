import type { GuideSection } from '@business-travel/domain/guides';
import Landmark from 'lucide-react-native/icons/landmark';
import TramFront from 'lucide-react-native/icons/tram-front';
import Utensils from 'lucide-react-native/icons/utensils';
import { useFormatter } from '../../i18n';
import { useCurrentUser } from '../../services';
import type { IconComponent, Tone } from '../../ui';

export const SECTION_STYLES: Record<GuideSection, { icon: IconComponent; tone: Tone }> = {
  see: { icon: Landmark, tone: 'ground' },
  eat: { icon: Utensils, tone: 'meeting' },
  get_around: { icon: TramFront, tone: 'accent' },
};

/** The minimum length skips the full stop of an abbreviation such as "St.". */
const FIRST_SENTENCE_PATTERN = /^.{12,}?(?=[.!?](\s|$))/;

export function getSummary(text: string): string {
  return FIRST_SENTENCE_PATTERN.exec(text)?.[0] ?? text.replace(/\s+/g, ' ');
}

/** Formats a distance in the user's units. */
export function useDistanceText(): (distanceM: number) => string {
  const { formatDistance } = useFormatter();
  const { units } = useCurrentUser().profile;
  return (distanceM) => formatDistance(distanceM, units);
}
