import type { AppFeature } from '../../services';

export { deleteGuides, downloadGuide, getCityKey, listStoredGuides, type StoredGuide } from './guide-files';
export { type CityGuideProps, GuideLoader } from './guide-loader';
export { GuideScreen } from './guide-screen';
export { ItineraryScreen } from './itinerary/itinerary-screen';
export { openPlace } from './navigation';
export { SECTION_STYLES } from './place-presentation';
export { PlaceScreen } from './place-screen';
export { useStoredGuides } from './use-guide';

export const guidesFeature: AppFeature = { tripTab: 'guide' };
