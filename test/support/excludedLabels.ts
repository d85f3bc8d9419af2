function createRange(firstLabelId: number, lastLabelId: number): number[] {
  return Array.from({ length: lastLabelId - firstLabelId + 1 }, (_, offset) => firstLabelId + offset);
}

export const WEAPON_LABEL_IDS = [413, 456, 499, 583, 596, 597, 657, 744, 763, 764, 777];

const MILITARY_LABEL_IDS = [403, 465, 471, 586, 652, 833, 847, 895];

const DANGEROUS_ANIMAL_LABEL_IDS = [
  ...createRange(2, 6), // sharks and rays
  45, // Gila monster
  ...createRange(48, 50), // Komodo dragon and crocodilians
  ...createRange(52, 68), // snakes
  ...createRange(71, 79), // scorpion, spiders, tick and centipede
  ...createRange(269, 276), // wolves, wild dogs and hyena
  ...createRange(286, 297), // big cats and bears
  ...createRange(342, 344), // wild boar, warthog and hippopotamus
  107, // jellyfish
  309, // bee
  396, // lionfish
];

const PERSON_LABEL_IDS = [981, 982, 983];

/** Labels that no label set or daily target may contain. */
export const EXCLUDED_LABEL_IDS: ReadonlySet<number> = new Set([
  ...WEAPON_LABEL_IDS,
  ...MILITARY_LABEL_IDS,
  ...DANGEROUS_ANIMAL_LABEL_IDS,
  ...PERSON_LABEL_IDS,
]);
