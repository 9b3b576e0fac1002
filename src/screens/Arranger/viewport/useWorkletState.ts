import { useState } from 'react'
import { useAnimatedReaction } from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'

/** Mirrors the result of the worklet `selectValue` in React state. Renders only when its JSON changes. */
export function useWorkletState<Value>(selectValue: () => Value, initialValue: Value): Value {
  const [state, setState] = useState(initialValue)
  useAnimatedReaction(selectValue, (value, previousValue) => {
    if (JSON.stringify(value) !== JSON.stringify(previousValue)) scheduleOnRN(setState, value)
  })
  return state
}
