import type { GuideContent } from './guide-content';

export const LISBON: GuideContent = {
  city: 'Lisbon',
  center: { lat: 38.7223, lng: -9.1393 },
  see: [
    [
      'São Jorge Castle',
      'Hilltop ramparts above the old city. Walk the walls for a view across the red roofs to the Tagus.',
      38.7139,
      -9.1335,
    ],
    [
      'Praça do Comércio',
      'Arcaded square open to the river. It replaced the royal palace lost in the 1755 earthquake.',
      38.7076,
      -9.1365,
    ],
    [
      'Jerónimos Monastery',
      'Masterpiece of Manueline stonework. Ropes and sea creatures are carved all over its cloister.',
      38.6979,
      -9.2067,
    ],
    [
      'Belém Tower',
      "Sixteenth-century river fort. It guarded the harbour from which Portugal's fleets sailed.",
      38.6916,
      -9.216,
    ],
    [
      'Lisbon Cathedral',
      "The city's oldest church. Its twin towers look more like a fortress than a place of worship.",
      38.7099,
      -9.133,
    ],
    [
      'Carmo Convent',
      'Gothic arches open to the sky. The nave was left roofless after the earthquake.',
      38.7121,
      -9.1403,
    ],
    [
      'Miradouro de Santa Luzia',
      'Tiled terrace over Alfama. Steps lead down from here into the oldest lanes of the city.',
      38.7117,
      -9.1302,
    ],
    [
      'Rossio',
      "Lisbon's meeting place, paved in waves. Two fountains face the national theatre.",
      38.7138,
      -9.1394,
    ],
    [
      'Monument to the Discoveries',
      'A stone prow on the waterfront. A world map is set into the pavement behind it.',
      38.6936,
      -9.2057,
    ],
    [
      'National Coach Museum',
      'Gilded carriages of the Portuguese court. The collection spans three centuries.',
      38.6968,
      -9.1984,
    ],
  ],
  eat: [
    [
      'Pastéis de Belém',
      'Custard tarts baked here since 1837. Eat them warm, with cinnamon, in the tiled back rooms.',
      38.6975,
      -9.2032,
    ],
    [
      'Mercado da Ribeira',
      'Market hall with many kitchens. Shared tables make it easy alone or with a group.',
      38.707,
      -9.1457,
    ],
    [
      'Martinho da Arcada',
      'Portuguese classics under the arcades. The poet Fernando Pessoa kept a table here.',
      38.7087,
      -9.1357,
    ],
    [
      'Casa do Alentejo',
      'Southern cooking in an old palace. A plain door hides a Moorish-style courtyard.',
      38.7158,
      -9.14,
    ],
  ],
  sleep: [
    [
      'Avenida da Liberdade',
      'A shaded boulevard of business hotels. The blue metro line runs beneath it.',
      38.72,
      -9.1455,
    ],
    [
      'Parque das Nações',
      'Modern riverside hotels by the exhibition centre. The airport is three metro stops away.',
      38.768,
      -9.095,
    ],
  ],
  get_around: [
    [
      'Tram 28',
      'Vintage tram through the hill districts. Board at Martim Moniz for a seat, and watch your pockets.',
      38.7153,
      -9.1361,
    ],
    [
      'Cais do Sodré',
      'Hub for the coast train, metro and ferries. Take the Cascais line for Belém.',
      38.706,
      -9.1445,
    ],
    ['Metro', 'The quickest way across town. The red line serves the airport.'],
  ],
};
