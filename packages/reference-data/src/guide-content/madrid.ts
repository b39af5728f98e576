import type { GuideContent } from './guide-content';

export const MADRID: GuideContent = {
  city: 'Madrid',
  center: { lat: 40.4168, lng: -3.7038 },
  see: [
    [
      'Prado Museum',
      'Velázquez, Goya and Bosch. Go to Las Meninas first if time is short.',
      40.4138,
      -3.6921,
    ],
    [
      'Royal Palace',
      'State rooms of the Spanish crown. The armoury stands across the courtyard.',
      40.418,
      -3.7143,
    ],
    [
      'Plaza Mayor',
      'Arcaded square of Habsburg Madrid. Its archways lead into the oldest streets.',
      40.4155,
      -3.7074,
    ],
    [
      'Retiro Park',
      'Former royal gardens with a boating lake. The shaded paths suit a morning run.',
      40.4171,
      -3.6838,
    ],
    [
      'Reina Sofía Museum',
      "Home of Picasso's Guernica. Dalí and Miró fill the rooms nearby.",
      40.408,
      -3.6946,
    ],
    [
      'Puerta del Sol',
      "The square from which Spain's roads are measured. Look for the bear and the strawberry tree.",
      40.4169,
      -3.7035,
    ],
    [
      'Thyssen-Bornemisza Museum',
      'Seven centuries of painting in one palace. Start at the top and work down.',
      40.416,
      -3.6949,
    ],
    [
      'Plaza de Cibeles',
      "A goddess's fountain before the city hall. The white palace was once the post office.",
      40.4193,
      -3.6931,
    ],
    [
      'Temple of Debod',
      'An Egyptian temple rebuilt on a hill. People gather here at sunset.',
      40.424,
      -3.7178,
    ],
    [
      'Almudena Cathedral',
      'The cathedral beside the palace. Its sober front hides a brightly painted ceiling.',
      40.4157,
      -3.7146,
    ],
  ],
  eat: [
    [
      'Mercado de San Miguel',
      'Tapas counters in an iron market hall. Order a little from several.',
      40.4154,
      -3.709,
    ],
    ['Botín', 'Wood-oven roasts since 1725. Suckling pig is the speciality.', 40.4142, -3.708],
    [
      'Casa Alberto',
      'A tavern from 1827 in the literary quarter. Try the oxtail with a vermouth.',
      40.4139,
      -3.7003,
    ],
    ['La Bola', "Madrid's chickpea stew, cooked in clay pots. The broth is served first.", 40.4206, -3.7103],
  ],
  sleep: [
    [
      'Salamanca',
      'An orderly district of shops and smart hotels. It borders the offices of the Castellana.',
      40.427,
      -3.685,
    ],
    [
      'Gran Vía',
      'Large hotels on the main avenue. Ask for a room at the back, because it is busy all night.',
      40.42,
      -3.704,
    ],
  ],
  get_around: [
    ['Metro', 'A dense network that reaches the airport. Line 8 also stops at the trade fair.'],
    ['Atocha Station', 'High-speed and suburban trains. Allow time for the luggage check.', 40.4066, -3.6894],
  ],
};
