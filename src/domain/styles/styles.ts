import type { StyleId } from '../project'
import { DARK_TRAP } from './recipes/darkTrap'
import { DRILL } from './recipes/drill'
import { MELODIC } from './recipes/melodic'
import { PHONK } from './recipes/phonk'
import { RAGE } from './recipes/rage'
import type { Style } from './style'

export const STYLES: Readonly<Record<StyleId, Style>> = {
  darkTrap: DARK_TRAP,
  drill: DRILL,
  melodic: MELODIC,
  rage: RAGE,
  phonk: PHONK,
}
