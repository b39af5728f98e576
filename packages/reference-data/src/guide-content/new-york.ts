import type { GuideContent } from './guide-content';

export const NEW_YORK: GuideContent = {
  city: 'New York',
  center: { lat: 40.7306, lng: -73.9866 },
  see: [
    [
      'Empire State Building',
      'Art Deco tower from 1931. Its open deck looks over all of Manhattan.',
      40.7484,
      -73.9857,
    ],
    [
      'Central Park',
      'Lakes and lawns in the middle of Manhattan. Enter at the Pond for a short loop.',
      40.766,
      -73.9745,
    ],
    [
      'Museum of Modern Art',
      'Van Gogh, Picasso and Warhol. Begin with the oldest works on the fifth floor.',
      40.7614,
      -73.9776,
    ],
    [
      'Grand Central Terminal',
      "A station with a ceiling of constellations. The brass clock is the city's meeting point.",
      40.7527,
      -73.9772,
    ],
    [
      'Rockefeller Center',
      'Art Deco plazas and murals. Its rooftop faces the Empire State Building.',
      40.7587,
      -73.9787,
    ],
    [
      'Brooklyn Bridge',
      'A boardwalk above the East River. Walk to the first tower for the skyline.',
      40.7076,
      -73.9988,
    ],
    [
      '9/11 Memorial',
      "Two pools where the towers stood. The victims' names are cut into their bronze edges.",
      40.7115,
      -74.0134,
    ],
    [
      'New York Public Library',
      'Marble halls behind two stone lions. Bryant Park lies at the back.',
      40.7532,
      -73.9822,
    ],
    [
      'Wall Street',
      'The Stock Exchange and Federal Hall. Trinity Church closes the view.',
      40.7071,
      -74.0107,
    ],
    [
      'The Battery',
      'Gardens at the tip of Manhattan. The Statue of Liberty stands across the harbour.',
      40.7033,
      -74.017,
    ],
  ],
  eat: [
    [
      "Katz's Delicatessen",
      'Hand-cut pastrami on rye. Keep the ticket that you get at the door.',
      40.7223,
      -73.9874,
    ],
    [
      'Grand Central Oyster Bar',
      'Seafood under tiled vaults since 1913. The counter suits a meal alone.',
      40.7524,
      -73.9774,
    ],
    [
      'Keens Steakhouse',
      'Chops and steaks since 1885. Thousands of clay pipes line the ceilings.',
      40.7508,
      -73.9865,
    ],
    [
      'Fraunces Tavern',
      'Where Washington took leave of his officers. It serves American tavern food.',
      40.7034,
      -74.0113,
    ],
  ],
  sleep: [
    [
      'Midtown East',
      "Business hotels along Lexington Avenue. Park Avenue's offices are one block away.",
      40.757,
      -73.972,
    ],
    [
      'Battery Park City',
      'Riverside hotels beside the Financial District. Its streets are quiet at night.',
      40.714,
      -74.016,
    ],
  ],
  get_around: [
    ['Subway', 'Usually faster than a taxi. Check uptown or downtown, and local or express.'],
    [
      'Staten Island Ferry',
      'A commuter boat past the Statue of Liberty. Stand on the right going out.',
      40.7013,
      -74.0131,
    ],
  ],
};
