import type { GuideSection } from '@business-travel/domain/guides';
import BedDouble from 'lucide-react-native/icons/bed-double';
import Landmark from 'lucide-react-native/icons/landmark';
import TramFront from 'lucide-react-native/icons/tram-front';
import Utensils from 'lucide-react-native/icons/utensils';
import type { IconComponent, Tone } from '../../ui';

export const SECTION_STYLES: Record<GuideSection, { icon: IconComponent; tone: Tone }> = {
  see: { icon: Landmark, tone: 'ground' },
  eat: { icon: Utensils, tone: 'meeting' },
  sleep: { icon: BedDouble, tone: 'hotel' },
  get_around: { icon: TramFront, tone: 'accent' },
};

/** The minimum length skips the full stop of an abbreviation such as "St.". */
const FIRST_SENTENCE_PATTERN = /^.{12,}?(?=[.!?](\s|$))/;

export function getSummary(text: string): string {
  return FIRST_SENTENCE_PATTERN.exec(text)?.[0] ?? text.replace(/\s+/g, ' ');
}
