import type { ExpenseCategory } from '@business-travel/domain/expenses';
import BedDouble from 'lucide-react-native/icons/bed-double';
import CarTaxiFront from 'lucide-react-native/icons/car-taxi-front';
import Plane from 'lucide-react-native/icons/plane';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Utensils from 'lucide-react-native/icons/utensils';
import type { IconComponent, Tone } from '../../ui';

export const CATEGORY_STYLES: Record<ExpenseCategory, { icon: IconComponent; tone: Tone }> = {
  transport: { icon: CarTaxiFront, tone: 'ground' },
  meals: { icon: Utensils, tone: 'meeting' },
  lodging: { icon: BedDouble, tone: 'hotel' },
  air: { icon: Plane, tone: 'accent' },
  other: { icon: ReceiptText, tone: 'textSecondary' },
};
