import { type IllustrationName, ILLUSTRATIONS } from '@/constants/illustrations';

/** The labels of the demo collection, newest first, each with the illustration that serves as its cut-out. */
export const DEMO_LABELS = new Map<number, IllustrationName>([
  [850, 'teddyBear'],
  [504, 'mug'],
  [954, 'banana'],
  [414, 'backpack'],
  [698, 'museum'],
  [738, 'pottedPlant'],
  [340, 'zebra'],
  [620, 'laptop'],
  [963, 'pizza'],
  [402, 'guitar'],
  [770, 'sneaker'],
  [879, 'umbrella'],
  [466, 'train'],
  [805, 'soccerBall'],
  [207, 'dog'],
  [673, 'computerMouse'],
  [953, 'pineapple'],
  [671, 'bicycle'],
  [393, 'tropicalFish'],
  [951, 'lemon'],
  [930, 'baguette'],
  [567, 'fryingPan'],
  [806, 'socks'],
  [468, 'taxi'],
  [937, 'broccoli'],
  [812, 'rocket'],
  [418, 'pen'],
  [920, 'trafficLight'],
]);

export function getDemoIllustration(labelId: number): number {
  return ILLUSTRATIONS[DEMO_LABELS.get(labelId) ?? 'gift'];
}
