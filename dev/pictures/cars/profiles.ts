/**
 * A body seen from its left side, in centimetres: x runs back from the nose,
 * and y up from the road.
 */
export interface Profile {
  length: number;
  height: number;
  axles: readonly [front: number, rear: number];
  wheelRadius: number;
  /** The heights of the body's lower edge, and of the crease below the glass. */
  sill: number;
  shoulder: number;
  /** The top outer corners of the lamps. */
  headlamp: readonly [x: number, y: number];
  tailLamp: readonly [x: number, y: number];
  mirror: readonly [x: number, y: number];
  handles: readonly number[];
  outline: string;
  sideGlass: string;
  /** The slivers of windscreen and rear screen that show from the side. */
  screens: string;
  pillars: string;
  seams: string;
  /** Dark parts behind the body: roof rails, a spare wheel, seats. */
  fittings?: string;
  /** Has black wheel arches and sills. */
  rugged?: true;
}

const SEDAN: Profile = {
  length: 488,
  height: 144,
  axles: [92, 380],
  wheelRadius: 36,
  sill: 18,
  shoulder: 87,
  headlamp: [5, 73],
  tailLamp: [485, 94],
  mirror: [168, 98],
  handles: [246, 344],
  outline:
    'M8 19L2 26Q5 32 1 44L2 62Q3 74 20 80Q66 95 134 98Q182 130 208 138Q262 149 332 140Q368 133 420 109Q452 106 480 104Q484 102 482 94L484 68Q490 62 488 50L482 32Q460 23 420 21L330 18H130z',
  sideGlass:
    'M158 96Q192 124 216 132Q266 141 328 134Q358 128 390 110Q386 103 372 102z',
  screens:
    'M134 98Q182 130 206 137L211 135Q180 119 147 96zM346 137Q378 129 420 109L409 109Q378 126 344 135z',
  pillars: 'M264 96L272 142M356 100L346 136',
  seams: 'M150 94Q140 60 148 27H318Q330 70 358 84L362 101M264 98Q258 60 260 27',
};

const COUPE: Profile = {
  length: 462,
  height: 130,
  axles: [96, 366],
  wheelRadius: 36,
  sill: 14,
  shoulder: 81,
  headlamp: [9, 65],
  tailLamp: [459, 86],
  mirror: [184, 92],
  handles: [280],
  outline:
    'M0 14L2 20Q8 26 2 38L1 50Q4 62 24 71Q64 88 110 89L150 91Q196 120 222 126Q262 134 306 125Q356 115 410 98L438 96L458 99L455 88L458 62Q464 56 461 44L452 24L404 16L320 14z',
  sideGlass:
    'M174 89Q204 113 228 120Q262 126 300 119Q330 112 354 101Q340 94 318 93z',
  screens:
    'M150 91Q196 120 220 125L224 123Q194 110 163 89zM322 122Q364 112 406 99L392 99Q356 112 320 119z',
  pillars: 'M302 90L296 124',
  seams: 'M166 87Q154 56 164 24H278Q304 44 304 92',
};

const OFFROADER: Profile = {
  length: 498,
  height: 190,
  axles: [94, 382],
  wheelRadius: 43,
  sill: 32,
  shoulder: 114,
  headlamp: [4, 109],
  tailLamp: [493, 121],
  mirror: [166, 130],
  handles: [240, 334],
  rugged: true,
  outline:
    'M16 34L4 48Q0 54 1 66L3 100Q4 115 20 119Q70 128 134 130L180 177Q188 186 210 187Q330 192 452 187L474 184L467 176L487 132Q492 124 492 110L493 78Q499 74 498 62L492 46L440 37L330 32H140z',
  sideGlass:
    'M157 128L193 171Q198 176 212 177Q320 180 436 176Q443 175 446 169L458 139L388 137L374 131z',
  screens: 'M134 130L180 177L187 177L146 128zM467 176L486 134L474 137L458 175z',
  pillars: 'M260 126L266 182M364 128L354 182M369 128L359 182',
  seams: 'M150 126Q144 84 152 44H318Q328 92 358 102L364 130M260 128L257 44',
  fittings: 'M228 186L240 195H432L446 186H432L428 191H244L240 186z',
};

export const PROFILES = {
  sedan: SEDAN,
  coupe: COUPE,
  offroader: OFFROADER,
  wagon: {
    ...SEDAN,
    outline:
      'M8 19L2 26Q5 32 1 44L2 62Q3 74 20 80Q66 95 134 98Q182 130 208 139Q290 150 420 140L450 136L446 131L478 104Q483 100 483 92L484 68Q490 62 488 50L482 32Q460 23 420 21L330 18H130z',
    sideGlass:
      'M158 96Q192 124 216 133Q300 141 410 132Q428 124 440 109Q436 104 420 104z',
    screens:
      'M134 98Q182 130 206 138L211 136Q180 119 147 96zM446 131L476 106L462 107L436 130z',
    fittings: 'M236 142Q320 158 420 140H406Q320 152 250 142z',
  },
  convertible: {
    ...COUPE,
    outline:
      'M0 14L2 20Q8 26 2 38L1 50Q4 62 24 71Q64 88 110 89L150 91L208 126L216 125L172 90L312 92Q330 102 356 101L438 96L458 98L455 88L458 62Q464 56 461 44L452 24L404 16L320 14z',
    sideGlass: 'M172 90L200 112L202 90z',
    screens: 'M150 91L207 125L210 124L162 90z',
    pillars: '',
    fittings:
      'M266 88L274 106L279 107L280 118Q287 124 294 118L290 104L289 88zM304 90L310 113Q318 118 324 112L332 96H325L319 109H315L311 90zM216 88L226 106L231 104L222 88z',
  },
  supercar: {
    length: 456,
    height: 117,
    axles: [104, 368],
    wheelRadius: 36,
    sill: 11,
    shoulder: 74,
    headlamp: [20, 58],
    tailLamp: [454, 82],
    mirror: [156, 83],
    handles: [250],
    outline:
      'M0 11L10 20L1 36Q20 58 62 73Q92 83 118 81Q170 109 204 115Q244 120 284 113Q340 102 388 95L456 90L450 78L455 52L444 22L406 13L320 11z',
    sideGlass: 'M146 79Q180 102 210 109Q246 113 280 107L326 95Q290 84 250 81z',
    screens:
      'M118 81Q170 109 200 114L205 112Q170 100 135 79zM286 72L326 79Q312 54 314 32L270 26Q296 46 286 72z',
    pillars: 'M272 80L264 114',
    seams: 'M152 77Q144 50 156 22H250Q276 46 272 83',
    fittings: 'M414 90L422 105L402 106L404 110L456 114L458 107L434 105L428 90z',
  },
  crossover: {
    length: 468,
    height: 166,
    axles: [92, 370],
    wheelRadius: 40,
    sill: 25,
    shoulder: 101,
    headlamp: [5, 92],
    tailLamp: [464, 111],
    mirror: [160, 114],
    handles: [236, 330],
    rugged: true,
    outline:
      'M14 26L3 38Q0 46 1 58L3 80Q4 94 22 100Q70 112 126 114Q170 148 198 159Q270 171 400 160L436 155L430 148L458 118Q464 112 463 100L464 76Q470 70 468 56L460 36L416 28L320 25H136z',
    sideGlass:
      'M150 112Q180 141 206 152Q276 161 378 152Q398 144 410 130L380 120z',
    screens:
      'M126 114Q170 148 195 158L201 156Q168 137 139 112zM430 148L456 120L440 122L418 147z',
    pillars: 'M254 110L262 162M350 116L340 160',
    seams: 'M144 110Q137 72 146 37H308Q318 84 348 96L352 118M254 114L251 37',
    fittings: 'M224 162Q300 180 398 160H384Q300 173 238 162z',
  },
  boxy: {
    length: 478,
    height: 194,
    axles: [78, 362],
    wheelRadius: 44,
    sill: 38,
    shoulder: 116,
    headlamp: [12, 112],
    tailLamp: [447, 98],
    mirror: [160, 134],
    handles: [228, 314],
    rugged: true,
    outline:
      'M10 42L0 50V68L11 71L12 114Q13 123 24 124L134 131L152 184Q154 192 166 193H428Q440 192 441 182L446 128V70L456 68V50L420 40L310 38H130z',
    sideGlass:
      'M156 134L169 180H246V134zM258 134V180H332V134zM346 134V180H424Q429 180 429 174L432 134z',
    screens: 'M135 133L151 182L156 182L142 133z',
    pillars: '',
    seams: 'M144 128V50H300L316 94L339 102V186H164M252 186V50M20 116H134',
    fittings:
      'M444 80H470Q478 80 478 92V148Q478 160 470 160H444zM190 192V199H180V205H424V199H414V192H406V199H306V192H298V199H198V192z',
  },
  hatchback: {
    length: 416,
    height: 147,
    axles: [84, 342],
    wheelRadius: 34,
    sill: 18,
    shoulder: 87,
    headlamp: [6, 74],
    tailLamp: [410, 98],
    mirror: [146, 98],
    handles: [222, 308],
    outline:
      'M8 19L2 26Q5 32 1 44L2 60Q4 74 20 81Q56 95 110 99Q156 132 184 141Q250 152 350 143L384 139L378 132L404 104Q410 98 409 88L411 68Q418 62 416 48L409 28L376 20L300 18H120z',
    sideGlass:
      'M134 96Q166 125 192 134Q250 142 322 136Q342 126 352 110L338 103z',
    screens:
      'M110 99Q156 132 181 140L187 138Q156 121 123 96zM378 132L402 106L388 107L366 131z',
    pillars: 'M240 96L247 144M320 100L314 140',
    seams: 'M134 94Q126 60 134 27H288Q296 68 324 82L328 102M240 98L237 27',
  },
  pickup: {
    ...OFFROADER,
    length: 548,
    axles: [96, 428],
    tailLamp: [543, 122],
    handles: [240, 326],
    outline:
      'M16 34L4 48Q0 54 1 66L3 102Q4 118 20 121Q70 129 134 130L180 177Q188 186 210 187Q280 190 340 187Q352 186 355 176L363 133H538Q543 132 543 124L542 72L548 70V54L490 42L360 32H140z',
    sideGlass:
      'M157 128L193 171Q198 176 212 177L330 177Q337 177 338 170L342 134z',
    screens: 'M134 130L180 177L187 177L146 128z',
    pillars: 'M260 126L266 182',
    seams:
      'M150 126Q144 84 152 44H336Q350 80 348 132M260 128L257 44M364 132V36',
    fittings: 'M364 130L366 178H388L436 136H540V130H430L385 171H373L372 130z',
  },
  van: {
    length: 510,
    height: 196,
    axles: [92, 398],
    wheelRadius: 37,
    sill: 22,
    shoulder: 102,
    headlamp: [5, 94],
    tailLamp: [508, 112],
    mirror: [122, 120],
    handles: [196, 232],
    outline:
      'M10 23L2 34L1 60L3 82Q5 98 22 105L78 121Q124 176 150 188Q166 195 200 196H478Q496 195 499 180L507 120V66L510 62V38L500 26L350 22z',
    sideGlass:
      'M106 117Q136 164 160 176Q170 180 196 180H474Q482 180 483 172L488 124z',
    screens: 'M78 121Q122 173 146 185L152 182Q124 162 93 118z',
    pillars: 'M216 114L220 184M222 114L226 184M350 116V184M356 116V184',
    seams: 'M112 114Q142 80 144 32H346L353 122M218 118V32M356 110H474',
  },
} satisfies Record<string, Profile>;

export type Build = keyof typeof PROFILES;
