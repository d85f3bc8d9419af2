/** 머그잔, coffee mug: Common. */
export { MUG_LABEL_ID } from '@/dev/fakes/recognizer';

/** 곰 인형, teddy bear: Rare. */
export const TEDDY_BEAR_LABEL_ID = 850;

/** 판다, giant panda: Legendary. */
export const PANDA_LABEL_ID = 388;

/** 바나나, banana: Common. */
export const BANANA_LABEL_ID = 954;

/** 운동화, running shoe: Common. */
export const SHOE_LABEL_ID = 770;
