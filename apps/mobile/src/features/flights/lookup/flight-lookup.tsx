import type { FlightQuery } from '@business-travel/domain/flights';
import { EMPTY_ENDPOINT, type SegmentDraft } from '@business-travel/domain/trips';
import { compact, isEqual } from 'es-toolkit';
import Check from 'lucide-react-native/icons/check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import { useEffect, useEffectEvent, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { joinDetails, useFormatter } from '../../../i18n';
import type { SlotProps } from '../../../services';
import { Banner, Chip, ListCard, ListRow } from '../../../ui';
import { useSegmentText } from '../../trips';
import { hasSameRouteAndTimes, type LegFields } from './leg-fields';
import { useFlightSearch } from './use-flight-search';

type AssistantProps = SlotProps['segmentFormAssistant'];

function findFlightQuery({
  type,
  carrierCode,
  flightNumber,
  start: { date },
}: SegmentDraft): FlightQuery | null {
  return type === 'flight' && carrierCode && flightNumber && date
    ? { carrierCode, flightNumber, date }
    : null;
}

function isBlank({ start, end }: SegmentDraft): boolean {
  return start.time === null && end.airportCode === null;
}

function LegRow({
  draft,
  leg,
  onSelect,
}: {
  draft: SegmentDraft;
  leg: LegFields;
  onSelect: () => void;
}): ReactElement {
  const { t } = useTranslation('flights');
  const { formatTime, formatDate } = useFormatter();
  const { formatTitle } = useSegmentText();
  const times = compact([leg.start.time, leg.end.time]).map(formatTime);
  const isApplied = hasSameRouteAndTimes(draft, leg) && draft.end.date === leg.end.date;
  return (
    <ListRow
      title={formatTitle({ ...draft, ...leg })}
      subtitle={joinDetails(leg.start.date && formatDate(leg.start.date), times.join(' – '))}
      trailing={
        isApplied ? (
          <Chip icon={Check} tone="success" label={t('lookup.filled')} />
        ) : (
          <Chip tone="accent" label={t('lookup.fill')} />
        )
      }
      onPress={onSelect}
    />
  );
}

/** A single leg fills a blank form. New results replace an earlier one, but never what the user entered. */
function SearchResults({
  query,
  draft,
  onChangeDraft,
}: AssistantProps & { query: FlightQuery }): ReactElement {
  const { t } = useTranslation('flights');
  const { data: legs, isError } = useFlightSearch(query);
  const appliedLegRef = useRef<LegFields>(null);

  function applyLeg(leg: LegFields): void {
    appliedLegRef.current = leg;
    onChangeDraft({ ...draft, ...leg });
  }
  const applyResults = useEffectEvent(([leg, ...otherLegs]: LegFields[]) => {
    const holdsEarlierResult =
      appliedLegRef.current !== null && hasSameRouteAndTimes(draft, appliedLegRef.current);
    if (leg && otherLegs.length === 0 && (holdsEarlierResult || isBlank(draft))) applyLeg(leg);
    else if (holdsEarlierResult)
      applyLeg({ start: { ...EMPTY_ENDPOINT, date: query.date }, end: EMPTY_ENDPOINT });
  });
  useEffect(() => {
    if (legs) applyResults(legs);
  }, [legs]);

  if (isError)
    return <Banner icon={CloudOff} title={t('lookup.unavailable')} message={t('lookup.enterManually')} />;
  if (!legs) return <Banner icon={Search} title={t('lookup.searching')} />;
  if (legs.length === 0)
    return <Banner icon={SearchX} title={t('lookup.notFound')} message={t('lookup.enterManually')} />;
  return (
    <ListCard>
      {legs.map((leg, index) => (
        <LegRow key={index} draft={draft} leg={leg} onSelect={() => applyLeg(leg)} />
      ))}
    </ListCard>
  );
}

/** A flight that already has its details is searched only after its number or date changes. */
export function FlightLookup(props: AssistantProps): ReactNode {
  const [initialDraft] = useState(props.draft);
  const query = findFlightQuery(props.draft);
  if (!query || (!isBlank(initialDraft) && isEqual(query, findFlightQuery(initialDraft)))) return null;
  return <SearchResults {...props} query={query} />;
}
