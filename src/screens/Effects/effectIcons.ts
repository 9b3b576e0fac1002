import type { LucideIcon } from 'lucide-react-native'
import AudioWaveform from 'lucide-react-native/icons/audio-waveform'
import ChartSpline from 'lucide-react-native/icons/chart-spline'
import FoldVertical from 'lucide-react-native/icons/fold-vertical'
import Layers2 from 'lucide-react-native/icons/layers-2'
import Radio from 'lucide-react-native/icons/radio'
import Repeat2 from 'lucide-react-native/icons/repeat-2'
import Wind from 'lucide-react-native/icons/wind'
import Zap from 'lucide-react-native/icons/zap'

import type { EffectType } from '@/domain/effects/effectSlot'

export const EFFECT_ICONS: Record<EffectType, LucideIcon> = {
  reverb: Radio,
  chorus: Layers2,
  garble: AudioWaveform,
  distortion: Zap,
  echo: Repeat2,
  compressor: FoldVertical,
  flanger: Wind,
  paramEq: ChartSpline,
}
