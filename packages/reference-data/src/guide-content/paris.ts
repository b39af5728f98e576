import type { GuideContent } from './guide-content';

export const PARIS: GuideContent = {
  city: 'Paris',
  center: { lat: 48.8566, lng: 2.3522 },
  see: [
    [
      'Louvre',
      'A royal palace filled with art. Choose one wing rather than trying to see it all.',
      48.8611,
      2.3358,
    ],
    [
      'Notre-Dame',
      'Gothic cathedral on the island where Paris began. Walk around it to see the flying buttresses.',
      48.853,
      2.3499,
    ],
    [
      'Eiffel Tower',
      "Iron landmark of the 1889 World's Fair. The classic view is from the Trocadéro.",
      48.8584,
      2.2945,
    ],
    [
      "Musée d'Orsay",
      'Impressionists in a former railway station. Start on the top floor, behind the clocks.',
      48.86,
      2.3266,
    ],
    [
      'Sainte-Chapelle',
      'A royal chapel with walls of stained glass. It is at its best on a bright day.',
      48.8554,
      2.345,
    ],
    [
      'Luxembourg Gardens',
      'Formal gardens of the Senate. Pull a green chair up to the pond.',
      48.8462,
      2.3372,
    ],
    [
      'Arc de Triomphe',
      "Napoleon's arch at the meeting of twelve avenues. Reach it by the underpass.",
      48.8738,
      2.295,
    ],
    [
      'Panthéon',
      'Resting place of Voltaire, Hugo and Marie Curie. Its dome crowns the Latin Quarter.',
      48.8462,
      2.346,
    ],
    [
      'Les Invalides',
      "Golden dome over Napoleon's tomb. The former veterans' home houses the army museum.",
      48.855,
      2.3125,
    ],
    [
      'Rodin Museum',
      'Sculpture in a mansion and its garden. The Thinker sits among the hedges.',
      48.8553,
      2.3158,
    ],
  ],
  eat: [
    [
      'Le Procope',
      'French classics in a historic literary café. Coq au vin is the house tradition.',
      48.853,
      2.3388,
    ],
    [
      'Bouillon Chartier',
      'Brisk, simple cooking in a hall from 1896. The waiter writes your order on the tablecloth.',
      48.8719,
      2.343,
    ],
    [
      'Café de Flore',
      "The writers' café of Saint-Germain. Take a terrace table for a light meal.",
      48.8541,
      2.3326,
    ],
    ['Rue Cler', 'Market street near the Eiffel Tower. Choose a bistro or gather a picnic.', 48.8567, 2.3063],
  ],
  sleep: [
    ['Opéra', 'Hotels on the grand boulevards. RER A runs from Auber to La Défense.', 48.871, 2.332],
    [
      'Montparnasse',
      'Hotels and brasseries on the Left Bank. Line 12 serves the exhibition centre.',
      48.843,
      2.324,
    ],
  ],
  get_around: [
    [
      'Métro',
      "A station is rarely more than a short walk away. Platforms are signed by the line's last stop.",
    ],
    [
      'Gare du Nord',
      'Trains to London, Brussels and Charles de Gaulle airport. Follow signs for RER B for the airport.',
      48.8809,
      2.3553,
    ],
  ],
};
