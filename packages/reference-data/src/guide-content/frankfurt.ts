import type { GuideContent } from './guide-content';

export const FRANKFURT: GuideContent = {
  city: 'Frankfurt',
  center: { lat: 50.1109, lng: 8.6821 },
  see: [
    [
      'Römerberg',
      "The old town's half-timbered square. The gabled Römer has been the city hall since 1405.",
      50.1104,
      8.6821,
    ],
    [
      'Städel Museum',
      'Seven centuries of European art. It leads the row of museums on the south bank.',
      50.1032,
      8.6741,
    ],
    [
      'Frankfurt Cathedral',
      'Red sandstone church where emperors were crowned. Its tower overlooks the rebuilt old town.',
      50.1106,
      8.6854,
    ],
    [
      'Main Tower',
      'An open roof terrace among the bank towers. On a clear day you see the Taunus hills.',
      50.1124,
      8.6721,
    ],
    [
      'Goethe House',
      "The writer's birthplace. Its rooms show a wealthy household of the eighteenth century.",
      50.1112,
      8.6776,
    ],
    ['Eiserner Steg', 'Iron footbridge over the Main. Stop halfway for the skyline.', 50.1081, 8.6822],
    [
      "St Paul's Church",
      "Seat of Germany's first national parliament in 1848. It is now a hall for ceremonies.",
      50.1112,
      8.6808,
    ],
    [
      'Alte Oper',
      'An opera house rebuilt as a concert hall. Its fountain square borders the banking district.',
      50.116,
      8.672,
    ],
    [
      'Palmengarten',
      'Botanical garden with historic glasshouses. It is a warm refuge in winter.',
      50.1233,
      8.6578,
    ],
    [
      'Senckenberg Museum',
      "Dinosaurs and Messel fossils. It is one of Germany's largest natural history museums.",
      50.1175,
      8.6517,
    ],
  ],
  eat: [
    [
      'Kleinmarkthalle',
      "The city's covered market. Join the queue for hot sausage, or eat upstairs.",
      50.1127,
      8.6836,
    ],
    [
      'Zum Gemalten Haus',
      'Cider tavern covered in murals. Order the green herb sauce with eggs and potatoes.',
      50.1016,
      8.6807,
    ],
    [
      'Fressgass',
      'Pedestrian street of cafés and delicatessens. Bankers come here for lunch.',
      50.1146,
      8.6745,
    ],
    [
      'Leipziger Straße',
      "Bockenheim's street of casual kitchens. It is handy for the trade fair.",
      50.1225,
      8.6465,
    ],
  ],
  sleep: [
    [
      'Westend',
      'Quiet streets of villas between the banks and the trade fair. Book early during a fair.',
      50.118,
      8.664,
    ],
    [
      'Sachsenhausen',
      'The south bank, among museums and cider taverns. Bridges lead straight to the centre.',
      50.103,
      8.687,
    ],
  ],
  get_around: [
    ['Hauptbahnhof', 'Main station, with S-Bahn trains to the airport. Take the S8 or S9.', 50.1071, 8.6638],
    ['U-Bahn and trams', 'One ticket covers both. There are no barriers, so buy it before you board.'],
  ],
};
