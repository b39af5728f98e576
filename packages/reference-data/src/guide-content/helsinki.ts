import type { GuideContent } from './guide-content';

export const HELSINKI: GuideContent = {
  city: 'Helsinki',
  center: { lat: 60.1699, lng: 24.9384 },
  see: [
    [
      'Senate Square',
      "Cathedral and old university. Climb the white church's steps to see the neoclassical centre.",
      60.1695,
      24.9523,
    ],
    [
      'Ateneum',
      "National art collection. It holds the best-loved paintings of Finland's golden age.",
      60.1701,
      24.9441,
    ],
    ['Esplanadi', 'Tree-lined park to the harbour. Finnish design shops line both sides.', 60.1675, 24.9477],
    [
      'Temppeliaukio Church',
      'A church cut into bedrock. Daylight enters around its copper dome.',
      60.173,
      24.9252,
    ],
    [
      'Uspenski Cathedral',
      'Red-brick Orthodox cathedral with golden cupolas. It stands on a rock above the harbour.',
      60.1686,
      24.96,
    ],
    [
      'Central Station',
      "Granite landmark from 1919. Four stone giants hold lamps at Eliel Saarinen's entrance.",
      60.1712,
      24.9414,
    ],
    ['Kiasma', 'Contemporary art in a curving building. Ramps link its daylit galleries.', 60.172, 24.9367],
    ['Market Square', "Stalls on the harbour's edge. Guard your food from the gulls.", 60.1675, 24.9536],
    [
      'Finlandia Hall',
      "Alvar Aalto's white marble congress hall. A footpath circles the bay behind it.",
      60.1759,
      24.9335,
    ],
    [
      'Sibelius Monument',
      "A wave of steel pipes in a seaside park. It honours Finland's national composer.",
      60.182,
      24.9134,
    ],
  ],
  eat: [
    [
      'Old Market Hall',
      'Wooden food stalls from 1889. Salmon soup with rye bread is the usual lunch.',
      60.1662,
      24.9528,
    ],
    [
      'Kappeli',
      'Glass pavilion on Esplanadi. It has a café on one side and a restaurant on the other.',
      60.1674,
      24.9504,
    ],
    ['Elite', "Artists' restaurant from the 1930s. The onion steak is its classic.", 60.176, 24.9225],
    [
      'Kosmos',
      'Finnish cooking since 1924. Writers and publishers favour its wooden booths.',
      60.1679,
      24.9393,
    ],
  ],
  sleep: [
    ['Kamppi', 'Hotels around the bus and metro hub. Central Station is a short walk away.', 60.1685, 24.932],
    ['Katajanokka', 'Art Nouveau streets beside the harbour. Trams run to the centre.', 60.1665, 24.968],
  ],
  get_around: [
    [
      'Suomenlinna ferry',
      'Public ferry to the island fortress. Allow half a day for the visit.',
      60.1672,
      24.9556,
    ],
    ['Trams', 'The easiest way around the centre. Buy a ticket before you board.'],
    [
      'Airport train',
      'Lines I and P link the airport with Central Station. They run the same loop in opposite directions.',
    ],
  ],
};
