import { getTripStatus, type TripPlan } from '@business-travel/domain/trips';
import {
  findStrictestEntry,
  isVisaCacheExpired,
  listCountryEntries,
  type CountryEntry,
  type VisaRequirement,
} from '@business-travel/domain/visas';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import ShieldQuestionMark from 'lucide-react-native/icons/shield-question-mark';
import ShieldX from 'lucide-react-native/icons/shield-x';
import Stamp from 'lucide-react-native/icons/stamp';
import { useCurrentTime, useCurrentUser, useLocalQuery } from '../../services';
import type { IconComponent, Tone } from '../../ui';
import { visaRuleSetQuery } from './queries';

/** What a badge or card says about a country. */
export type EntryOutcome = VisaRequirement | 'unknown' | 'overstay';

interface EntryPresentation {
  outcome: EntryOutcome;
  icon: IconComponent;
  tone: Tone;
}

const OUTCOME_STYLES: Record<EntryOutcome, Omit<EntryPresentation, 'outcome'>> = {
  citizen: { icon: ShieldCheck, tone: 'success' },
  free: { icon: ShieldCheck, tone: 'success' },
  on_arrival: { icon: Stamp, tone: 'accent' },
  eta: { icon: Stamp, tone: 'warning' },
  e_visa: { icon: Stamp, tone: 'warning' },
  overstay: { icon: ShieldAlert, tone: 'warning' },
  required: { icon: ShieldAlert, tone: 'danger' },
  no_admission: { icon: ShieldX, tone: 'danger' },
  unknown: { icon: ShieldQuestionMark, tone: 'textSecondary' },
};

function getOutcome({ rule, exceedsMaxStay }: CountryEntry): EntryOutcome {
  if (!rule) return 'unknown';
  return exceedsMaxStay && OUTCOME_STYLES[rule.requirement].tone !== 'danger' ? 'overstay' : rule.requirement;
}

/** A visa-free rule from an expired cache is shown, but not in green. */
export function getEntryPresentation(entry: CountryEntry, isCacheExpired: boolean): EntryPresentation {
  const outcome = getOutcome(entry);
  const { icon, tone } = OUTCOME_STYLES[outcome];
  return { outcome, icon, tone: outcome === 'free' && isCacheExpired ? 'textSecondary' : tone };
}

/** The strictest outcome among the trip's countries. Null while loading, and for a past trip. */
export function useTripEntryPresentation(plan: TripPlan): EntryPresentation | null {
  const { passportCountries } = useCurrentUser().profile;
  const currentTime = useCurrentTime();
  const { status, data: ruleSet } = useLocalQuery(visaRuleSetQuery);
  if (status === 'loading' || getTripStatus(plan.trip, plan.segments, currentTime) === 'past') return null;
  const entry = findStrictestEntry(listCountryEntries(plan, passportCountries, ruleSet?.rules ?? []));
  return entry
    ? getEntryPresentation(entry, ruleSet ? isVisaCacheExpired(ruleSet.cachedAt, currentTime.now) : false)
    : null;
}
