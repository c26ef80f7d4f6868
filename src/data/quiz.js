/**
 * A stored answer is an option index, so the order of questions and options
 * is part of the storage format. `points` maps archetype ids to votes.
 */
export const QUIZ_QUESTIONS = [
  {
    id: 'setting',
    eyebrow: 'Your place',
    prompt: 'Where would you spend a free afternoon?',
    options: [
      {id: 'coast', label: 'By the sea', points: {voyager: 3, sunseeker: 2}},
      {
        id: 'woods',
        label: 'In the woods',
        points: {naturalist: 3, maverick: 1, mystic: 1},
      },
      {
        id: 'garden',
        label: 'In a garden',
        points: {romantic: 3, sunseeker: 1, epicure: 1},
      },
      {
        id: 'city',
        label: 'In the city',
        points: {minimalist: 2, maverick: 2, epicure: 2, mystic: 1},
      },
    ],
  },
  {
    id: 'palette',
    eyebrow: 'Your colors',
    prompt: 'Which palette feels most like you?',
    options: [
      {
        id: 'sunlit',
        label: 'Sunlit',
        points: {sunseeker: 3, epicure: 2, romantic: 2},
      },
      {id: 'seaside', label: 'Seaside', points: {voyager: 3, minimalist: 2}},
      {id: 'forest', label: 'Forest', points: {naturalist: 3, maverick: 1}},
      {id: 'midnight', label: 'Midnight', points: {mystic: 3, maverick: 2}},
    ],
  },
  {
    id: 'season',
    eyebrow: 'Your season',
    prompt: 'Which season do you wait for all year?',
    options: [
      {
        id: 'spring',
        label: 'Spring',
        value: 'spring',
        points: {romantic: 2, naturalist: 1, minimalist: 1},
      },
      {
        id: 'summer',
        label: 'Summer',
        value: 'summer',
        points: {sunseeker: 2, voyager: 2},
      },
      {
        id: 'autumn',
        label: 'Autumn',
        value: 'autumn',
        points: {maverick: 2, naturalist: 1, epicure: 1},
      },
      {
        id: 'winter',
        label: 'Winter',
        value: 'winter',
        points: {mystic: 2, epicure: 2, minimalist: 1},
      },
    ],
  },
  {
    id: 'intensity',
    eyebrow: 'Your trail',
    prompt: 'How far should your scent travel?',
    options: [
      {
        id: 'whisper',
        label: 'A whisper',
        value: 0,
        points: {minimalist: 2, naturalist: 1},
      },
      {
        id: 'close',
        label: 'Within a hug',
        value: 1 / 3,
        points: {romantic: 1, voyager: 1, minimalist: 1},
      },
      {
        id: 'present',
        label: "Arm's length",
        value: 2 / 3,
        points: {sunseeker: 1, epicure: 1},
      },
      {
        id: 'bold',
        label: 'Fills the room',
        value: 1,
        points: {mystic: 2, maverick: 1},
      },
    ],
  },
  {
    id: 'style',
    eyebrow: 'Your style',
    prompt: 'Which scents do you like to wear?',
    options: [
      {id: 'feminine', label: 'Feminine', value: 'feminine', points: {}},
      {id: 'masculine', label: 'Masculine', value: 'masculine', points: {}},
      {id: 'unisex', label: 'Unisex', value: 'unisex', points: {}},
      {id: 'anyStyle', label: 'No preference', value: null, points: {}},
    ],
  },
  {
    id: 'comfort',
    eyebrow: 'Your comfort',
    prompt: 'Which smell would you bottle?',
    options: [
      {
        id: 'linen',
        label: 'Fresh linen',
        points: {minimalist: 3, voyager: 1, naturalist: 1},
      },
      {
        id: 'bouquet',
        label: 'Cut flowers',
        points: {romantic: 3, sunseeker: 1, naturalist: 1},
      },
      {id: 'bakery', label: 'A bakery', points: {epicure: 3, sunseeker: 1}},
      {id: 'campfire', label: 'A campfire', points: {maverick: 3, mystic: 3}},
    ],
  },
];
