import type { GuideContent } from './guide-content';

export const LONDON: GuideContent = {
  city: 'London',
  center: { lat: 51.5074, lng: -0.1278 },
  see: [
    [
      'Westminster Abbey',
      'The coronation church since 1066. Monarchs, poets and scientists are buried inside.',
      51.4994,
      -0.1273,
    ],
    [
      'British Museum',
      'World history around a glass-roofed court. With one hour, choose Egypt and Assyria.',
      51.5194,
      -0.127,
    ],
    [
      'National Gallery',
      'European painting on Trafalgar Square. The rooms run from Van Eyck to Van Gogh.',
      51.5089,
      -0.1283,
    ],
    [
      'Tower of London',
      'Norman fortress that holds the Crown Jewels. It has also been a palace, a mint and a prison.',
      51.5081,
      -0.0759,
    ],
    ['Big Ben', 'The clock tower of Parliament. The best view is from Westminster Bridge.', 51.5007, -0.1246],
    [
      "St Paul's Cathedral",
      "Wren's dome above the City. Stairs climb to open galleries at the top.",
      51.5138,
      -0.0984,
    ],
    [
      'Buckingham Palace',
      "The monarch's London headquarters. Approach it through St James's Park.",
      51.5014,
      -0.1419,
    ],
    [
      'Tate Modern',
      "Modern art in a former power station. A footbridge links it to St Paul's.",
      51.5076,
      -0.0994,
    ],
    [
      'Tower Bridge',
      'Victorian lifting bridge. Cross on foot for a view of the City skyline.',
      51.5055,
      -0.0754,
    ],
    [
      'Covent Garden',
      'Market halls with street performers. The Royal Opera House stands at one corner.',
      51.512,
      -0.1227,
    ],
  ],
  eat: [
    [
      'Borough Market',
      'Food stalls under railway arches. Come for British cheese, oysters and hot sandwiches.',
      51.5055,
      -0.091,
    ],
    ['Rules', 'Game, pies and puddings since 1798. The dining rooms suit a formal dinner.', 51.5108, -0.1232],
    [
      'Chinatown',
      'Dim sum and roast duck on Gerrard Street. It is a short walk from the theatres.',
      51.5118,
      -0.1311,
    ],
    [
      'Ye Olde Cheshire Cheese',
      'Fleet Street pub rebuilt after the Great Fire. Expect dark wood and traditional dishes.',
      51.5143,
      -0.1072,
    ],
  ],
  sleep: [
    [
      'Bloomsbury',
      'Hotels on Georgian garden squares. Euston and St Pancras are within walking distance.',
      51.5218,
      -0.1258,
    ],
    [
      'Canary Wharf',
      'Tower hotels in the docklands business district. The Elizabeth line runs to Heathrow.',
      51.505,
      -0.02,
    ],
  ],
  get_around: [
    ['Underground', 'The fastest way across the centre. Use the same card to tap in and out.'],
    [
      'Paddington Station',
      'Trains to Heathrow and the west. The Elizabeth line continues to the City.',
      51.5166,
      -0.1769,
    ],
    [
      'Westminster Pier',
      'Boats along the Thames. They run east to the Tower and Greenwich.',
      51.5018,
      -0.1233,
    ],
  ],
};
