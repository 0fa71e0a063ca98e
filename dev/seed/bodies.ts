/** A car's side, facing left, in a box 1000 wide with the ground at y = 400. */
export interface Body {
  /** From the front bumper's foot, over the roof, to the rear bumper's foot. */
  outline: string;
  glass: string;
  /** Where window pillars and door seams stand. */
  pillars: number[];
  belt: number;
  lamp: number;
  axles: [number, number];
  wheel: number;
}

export const BODIES = {
  Sedan: {
    outline:
      'M22 352Q6 330 10 282Q14 246 70 232Q170 208 282 200Q370 128 440 112Q560 94 690 114Q770 136 848 186L962 198Q984 204 986 250Q998 300 980 340L900 356Z',
    glass: 'M322 204Q392 138 452 126Q560 112 676 128Q740 146 792 190Z',
    pillars: [540, 716],
    belt: 204,
    lamp: 248,
    axles: [196, 786],
    wheel: 72,
  },
  Coupe: {
    outline:
      'M18 360Q6 336 10 288Q14 252 70 240Q200 214 338 208Q420 142 484 128Q590 114 690 138Q790 168 872 200L972 204Q984 230 982 258Q996 306 976 344L900 360Z',
    glass: 'M380 212Q440 152 496 142Q586 130 668 150Q724 170 756 202Z',
    pillars: [636],
    belt: 212,
    lamp: 256,
    axles: [196, 784],
    wheel: 74,
  },
  Hatchback: {
    outline:
      'M26 350Q8 326 12 272Q18 234 74 218Q160 192 262 182Q356 100 436 84Q620 62 850 92L884 98L872 112Q930 160 968 198Q984 216 982 250Q996 300 976 338L900 354Z',
    glass: 'M304 188Q380 112 448 99Q610 82 776 104Q820 130 836 164Z',
    pillars: [544, 748],
    belt: 188,
    lamp: 234,
    axles: [202, 806],
    wheel: 76,
  },
  Wagon: {
    outline:
      'M24 342Q6 320 10 268Q14 228 70 214Q170 192 272 186Q352 110 424 96Q640 80 880 98L902 102L894 114Q944 160 974 198Q988 216 986 250Q998 296 980 330L900 346Z',
    glass: 'M312 190Q376 122 436 110Q640 96 846 112Q884 142 902 176Z',
    pillars: [524, 726],
    belt: 190,
    lamp: 230,
    axles: [198, 778],
    wheel: 76,
  },
  SUV: {
    outline:
      'M28 330Q6 306 10 240Q12 194 64 180Q160 160 268 154Q340 70 410 54Q640 36 872 56L906 62L896 76Q944 124 972 166Q988 190 986 236Q998 286 976 320L900 336Z',
    glass: 'M308 160Q364 84 422 70Q640 54 836 72Q876 104 892 142Z',
    pillars: [524, 734],
    belt: 160,
    lamp: 198,
    axles: [196, 786],
    wheel: 84,
  },
  Minivan: {
    outline:
      'M24 348Q6 324 10 264Q16 218 70 200Q130 178 200 168Q300 76 392 56Q640 38 900 58L926 64L920 78Q964 130 982 180Q990 210 988 250Q998 304 980 338L900 352Z',
    glass: 'M246 176Q326 92 404 73Q640 56 868 75Q906 112 920 158Z',
    pillars: [476, 712],
    belt: 176,
    lamp: 218,
    axles: [186, 790],
    wheel: 74,
  },
  Pickup: {
    outline:
      'M22 326Q6 310 8 240Q8 186 44 176Q150 162 254 160Q312 82 362 68Q500 58 640 66Q664 70 668 100L674 168L984 168Q992 220 988 276L998 280L996 310L900 328Z',
    glass: 'M290 168Q334 96 374 83Q500 74 624 81Q638 90 642 164Z',
    pillars: [474, 662],
    belt: 170,
    lamp: 196,
    axles: [166, 796],
    wheel: 78,
  },
} satisfies Record<string, Body>;

export type BodyStyle = keyof typeof BODIES;
