import type { GuideContent } from './guide-content';

export const MONTEVIDEO: GuideContent = {
  city: 'Montevideo',
  center: { lat: -34.9033, lng: -56.1882 },
  see: [
    [
      'Plaza Independencia',
      'Where the old city meets the new. The national hero Artigas lies beneath his statue.',
      -34.9065,
      -56.1998,
    ],
    [
      'Teatro Solís',
      "Uruguay's grand theatre, opened in 1856. A horseshoe auditorium lies behind the columns.",
      -34.9078,
      -56.2011,
    ],
    [
      'Palacio Salvo',
      "The city's emblem, a tower from 1928. The tango La Cumparsita was first played on this site.",
      -34.9066,
      -56.1983,
    ],
    [
      'Metropolitan Cathedral',
      'Colonial church on the oldest square. Plane trees shade the fountain outside.',
      -34.9071,
      -56.2043,
    ],
    [
      'Torres García Museum',
      "Works of Uruguay's great modernist. He drew South America with the south at the top.",
      -34.9066,
      -56.2016,
    ],
    [
      'Plaza Zabala',
      'A quiet garden square set at an angle to the streets. The Taranco mansion faces it.',
      -34.9077,
      -56.2081,
    ],
    [
      'Carnival Museum',
      'Costumes and candombe drums. It explains a carnival that lasts more than a month.',
      -34.9052,
      -56.2114,
    ],
    [
      'Legislative Palace',
      'Parliament, clad in Uruguayan marble. Its great hall is lit through stained glass.',
      -34.8912,
      -56.1872,
    ],
    [
      'Parque Rodó',
      'Lakeside park by the Rambla. The national visual arts museum stands on its edge.',
      -34.9128,
      -56.1672,
    ],
    [
      'Plaza Cagancha',
      'Leafy square on the main avenue. Its Column of Peace marks kilometre zero.',
      -34.9058,
      -56.1914,
    ],
  ],
  eat: [
    [
      'Mercado del Puerto',
      'Wood-fired grills under an iron roof. Sit at a counter and order asado.',
      -34.9057,
      -56.2117,
    ],
    [
      'Café Brasilero',
      'A wood-panelled café from 1877. The writer Eduardo Galeano was a regular.',
      -34.9057,
      -56.2047,
    ],
    [
      'Bar Facal',
      'Corner bar on the main avenue. Try a chivito, the national steak sandwich.',
      -34.9057,
      -56.1888,
    ],
    [
      'Mercado Agrícola',
      'Restored produce market with places to eat. It is a short walk from parliament.',
      -34.887,
      -56.1835,
    ],
  ],
  sleep: [
    [
      'Pocitos',
      'A residential beach district on the Rambla. The World Trade Center is close by.',
      -34.91,
      -56.148,
    ],
    ['Centro', 'Hotels along the main avenue. The old city is within walking distance.', -34.907, -56.194],
  ],
  get_around: [
    [
      'Tres Cruces',
      'The long-distance bus terminal. Coaches leave for Colonia and Punta del Este.',
      -34.8938,
      -56.1665,
    ],
    ['The Rambla', 'A continuous promenade along the river. Walk or cycle it from the old city to Pocitos.'],
    ['City buses', 'Many routes follow Avenida 18 de Julio. Raise your arm to stop one.'],
  ],
};
