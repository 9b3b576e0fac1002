// Half-time rhythms of two bars, one character a sixteenth: X is an accent, x a hit, ? an optional hit and . a rest.
import type { StyleId } from '../project'
import type { SampleRole } from '../sample'

type RhythmsByRole = Partial<Record<SampleRole, readonly string[]>>

const KICK_RHYTHMS = [
  'X.....X....X..?. X.?.......X..X..',
  'X.........X...?. ..X...X....X..?.',
  'X..?..X.....X... X.....?...X...X.',
  'X......X..X..... X..X......?.X..?',
  'X.....?...X..X.. ..X....?..X.....',
  'X..X.......X..?. X...?.X...X..?..',
]

const DOWNBEAT_RHYTHMS = [
  'X............... ................',
  'X............... x...............',
  'X............... ............x...',
]

const SYNCOPATED_RHYTHMS = [
  'X..x..x...x.?... X..x..x...?..x..',
  'X.....x.....x.?. ..x...x...x...?.',
  'X..x....?..x..x. X..x....x..?....',
]

const TRAP_RHYTHMS: RhythmsByRole = {
  kick: KICK_RHYTHMS,
  bass808: KICK_RHYTHMS,
  synthBass: KICK_RHYTHMS,
  snare: [
    '........X......? ........X....?.x',
    '........X....... .?......X.....x.',
    '........X.....?. ..?.....X..?...x',
  ],
  clap: ['........X....... ........X......?', '........X......? ........X.....?.'],
  rim: ['...x..?.......x. ...x......x..?..', '......x....x...? ..?...x.......x.', '..x.......?..x.. ..x....x.....?..'],
  closedHat: [
    'X.x.X.x.X.x.X.x. X.x.X.x.X.x.X.x.',
    'X.x.X.x?X.x.X?x. X.x?X.x.X.x?X.x.',
    'X.x.X.xxX.x.X.x. X.xxX.x.X.x?X.x.',
  ],
  openHat: [
    '..x.......?..... ..x...........?.',
    '......x.......?. ......x.......x.',
    '....x........... ....x.......?...',
  ],
  percussion: [
    '...x...?..x..... ...x..x......x.?',
    '.....x.....x..?. ..?..x....x...x.',
    '..x....x.....?.. .?.....x..x....x',
  ],
  crash: DOWNBEAT_RHYTHMS,
  impact: DOWNBEAT_RHYTHMS,
  chant: ['....X.......X... ....X.......X...', '..x...x...x...x. ..x...x...x...x.'],
}

const STYLE_RHYTHMS: Partial<Record<StyleId, RhythmsByRole>> = {
  drill: {
    kick: [
      'X.........X...?. ...X..X.......?.',
      'X.....?....X.... X..X....X.....?.',
      'X............X.. ..?...X..X......',
    ],
    snare: ['........X....... ............X..?', '........X......? ..?.........X...'],
    clap: ['........X....... ............X...'],
    closedHat: ['X..x..X.X..x..X. X..x..X.X..x..X.', 'X..x..X.X..x.?X. X..x.?X.X..x..X.'],
  },
  rage: {
    kick: [
      'X..X..X...X..?.. X..X..X....X..?.',
      'X...?.X...X...X. X..X......X.X..?',
      'X.X...X....X..?. X.....X...X..X.?',
    ],
    closedHat: ['XxxxXxxxXxxxXxxx XxxxXxxxXxxxXxxx', 'X.x.X.x?X.x.X.x? X.x.X.x?X.x?X.x.'],
  },
  phonk: {
    kick: [
      'X.....X...X..?.. X..?..X...X...X.',
      'X..X...?..X..... X..X..X...?..X..',
      'X.?....X..X...?. X......X.XX.....',
    ],
    snare: ['....X.......X..? ....X....?..X.?.'],
    clap: ['....X.......X... ....X.......X..?'],
    openHat: ['..x...?...x...?. ..x...?...x...x.'],
  },
}

export function getRhythms(role: SampleRole, styleId: StyleId | null): readonly string[] {
  const styleRhythms = styleId === null ? undefined : STYLE_RHYTHMS[styleId]?.[role]
  return styleRhythms ?? TRAP_RHYTHMS[role] ?? SYNCOPATED_RHYTHMS
}
