import type { GuideContent } from './guide-content';

export const TOKYO: GuideContent = {
  city: 'Tokyo',
  center: { lat: 35.6812, lng: 139.7671 },
  see: [
    [
      'Sensō-ji',
      "Tokyo's oldest temple. A street of stalls leads to it from the great red lantern.",
      35.7148,
      139.7967,
    ],
    [
      'Meiji Shrine',
      'A Shinto shrine in a planted forest. Tall wooden gates mark the gravel approach.',
      35.6764,
      139.6993,
    ],
    [
      'Shibuya Crossing',
      'Crowds cross from every side at once. The screens are brightest after dark.',
      35.6595,
      139.7005,
    ],
    [
      'Tokyo National Museum',
      'Armour, scrolls and ceramics. The main building surveys Japanese art.',
      35.7188,
      139.7765,
    ],
    [
      'Shinjuku Gyoen',
      'Japanese, French and English gardens. It is known for cherry blossom.',
      35.6852,
      139.7101,
    ],
    [
      'Tokyo Skytree',
      'A broadcast tower 634 metres tall. Mount Fuji shows on clear winter days.',
      35.7101,
      139.8107,
    ],
    [
      'Omotesandō',
      'An avenue of zelkova trees and bold architecture. The side lanes hold smaller shops.',
      35.6672,
      139.7087,
    ],
    [
      'Ueno Park',
      "Shrines, museums and a lotus pond. It is one of Japan's first public parks.",
      35.7146,
      139.7732,
    ],
    [
      'Metropolitan Government Building',
      "Kenzō Tange's twin-towered city hall. Its observatories look over Shinjuku.",
      35.6896,
      139.6921,
    ],
    [
      'Kappabashi',
      "The street that supplies Tokyo's kitchens. Browse knives, bowls and model food.",
      35.7139,
      139.7886,
    ],
  ],
  eat: [
    ['Omoide Yokochō', 'Alleys of tiny yakitori counters. Carry some cash.', 35.693, 139.6995],
    [
      'Ameyoko',
      'Market street beside the railway. Casual bars serve grilled skewers and seafood bowls.',
      35.71,
      139.7745,
    ],
    [
      'Maisen Aoyama',
      'Breaded pork cutlets in a former bathhouse. It lies just behind Omotesandō.',
      35.668,
      139.7115,
    ],
    ['Daikokuya', 'Tempura in Asakusa since 1887. It comes dark with sauce, over rice.', 35.7129, 139.7955],
  ],
  sleep: [
    [
      'Marunouchi',
      'Hotels in the office district by the Imperial Palace. Tokyo Station is next door.',
      35.68,
      139.7635,
    ],
    [
      'Shinagawa',
      'Large hotels at a bullet train stop. Direct trains run to both airports.',
      35.6285,
      139.7388,
    ],
  ],
  get_around: [
    [
      'Yamanote Line',
      'The loop that links the main districts. A Suica or Pasmo card also works on the subway.',
    ],
    [
      'Tokyo Station',
      'Bullet trains and the Narita Express. Allow time to find your platform.',
      35.6812,
      139.7671,
    ],
  ],
};
