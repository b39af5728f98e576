import type { TimeWindow } from '@business-travel/domain/guides';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceList, IconTile, ListCard, ListRow, Sheet } from '../../../ui';
import { useItineraryText } from './use-itinerary-text';

interface WindowPickerProps {
  options: TimeWindow[][];
  selectedWindows: TimeWindow[];
  onSelect: (optionIndex: number) => void;
}

export function WindowPicker({ options, selectedWindows, onSelect }: WindowPickerProps): ReactElement {
  const { t } = useTranslation('guides');
  const { formatWindows } = useItineraryText();
  const [isOpen, setIsOpen] = useState(false);
  const labels = options.map(formatWindows);
  const selectedLabel = formatWindows(selectedWindows);

  function selectLabel(label: string): void {
    onSelect(labels.indexOf(label));
    setIsOpen(false);
  }

  return (
    <>
      <ListCard>
        <ListRow
          leading={<IconTile icon={CalendarClock} tone="accent" />}
          title={selectedLabel}
          subtitle={t('plan.freeTime')}
          onPress={options.length > 1 ? () => setIsOpen(true) : undefined}
        />
      </ListCard>
      {isOpen && (
        <Sheet title={t('plan.freeTime')} onClose={() => setIsOpen(false)}>
          <ChoiceList
            values={labels}
            selectedValue={selectedLabel}
            getLabel={(label) => label}
            onSelect={selectLabel}
          />
        </Sheet>
      )}
    </>
  );
}
