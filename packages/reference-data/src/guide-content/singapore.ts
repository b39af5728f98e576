import type { GuideContent } from './guide-content';

export const SINGAPORE: GuideContent = {
  city: 'Singapore',
  center: { lat: 1.2897, lng: 103.8501 },
  see: [
    [
      'Gardens by the Bay',
      'Steel Supertrees and cooled glasshouses. The grove is lit after dark.',
      1.2816,
      103.8636,
    ],
    [
      'Merlion Park',
      "The city's lion-headed fountain. It faces the towers across Marina Bay.",
      1.2868,
      103.8545,
    ],
    [
      'National Gallery Singapore',
      'Southeast Asian art. It joins the former Supreme Court and City Hall.',
      1.2903,
      103.8515,
    ],
    [
      'Buddha Tooth Relic Temple',
      'Tang-style temple in Chinatown. An orchid garden hides on the roof.',
      1.2815,
      103.8443,
    ],
    [
      'Asian Civilisations Museum',
      "Asia's trade and faiths, beside the river. See the cargo of a ninth-century shipwreck.",
      1.2875,
      103.8514,
    ],
    [
      'Sultan Mosque',
      'Golden domes over Kampong Glam. Textile shops fill the streets around it.',
      1.3022,
      103.859,
    ],
    [
      'Fort Canning Park',
      'A wooded hill of Malay kings and British commanders. Its paths are well shaded.',
      1.2945,
      103.8465,
    ],
    [
      'Sri Mariamman Temple',
      "Singapore's oldest Hindu temple. Painted figures crowd its gate tower.",
      1.2827,
      103.8453,
    ],
    [
      'National Museum of Singapore',
      "The island's story under a Victorian dome. It stands at the foot of Fort Canning.",
      1.2967,
      103.8485,
    ],
    [
      'Raffles Hotel',
      'White colonial landmark from 1887. The Singapore Sling was invented here.',
      1.2949,
      103.8545,
    ],
  ],
  eat: [
    [
      'Maxwell Food Centre',
      'Hawker stalls known for chicken rice. A tissue packet on a seat means it is taken.',
      1.2803,
      103.8448,
    ],
    [
      'Lau Pa Sat',
      'Cast-iron market among the bank towers. Satay grills take over the street in the evening.',
      1.2806,
      103.8504,
    ],
    ['Zam Zam', 'Stuffed murtabak pancakes since 1908. It faces the Sultan Mosque.', 1.3022, 103.8584],
    [
      'Tekka Centre',
      "Little India's hawker centre. Come for biryani, dosa and pulled tea.",
      1.3062,
      103.8506,
    ],
  ],
  sleep: [
    [
      'Marina Centre',
      'Large hotels beside the convention centre. Covered walkways link them with the MRT.',
      1.2915,
      103.858,
    ],
    [
      'Orchard Road',
      'Hotels along the main shopping street. The MRT runs straight to Raffles Place.',
      1.304,
      103.832,
    ],
  ],
  get_around: [
    ['MRT', 'Air-conditioned trains that reach the airport. Eating and drinking are not allowed.'],
    [
      'Clarke Quay boats',
      'Wooden boats along the river. They pass the old warehouses on the way to Marina Bay.',
      1.29,
      103.8462,
    ],
  ],
};
