import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64'
import { uniformInt } from 'pure-rand/distribution/uniformInt'
import { mersenne } from 'pure-rand/generator/mersenne'

export interface Random {
  /** Both bounds are inclusive. */
  drawInteger: (min: number, max: number) => number
  drawFloat: (min: number, max: number) => number
  drawBoolean: (probability: number) => boolean
  pickItem: <Item>(items: readonly Item[]) => Item
}

/** Equal seeds give equal sequences. */
export function createRandom(seed = Math.floor(Math.random() * 2 ** 32)): Random {
  const generator = mersenne(seed)
  return {
    drawInteger: (min, max) => uniformInt(generator, min, max),
    drawFloat: (min, max) => min + uniformFloat64(generator) * (max - min),
    drawBoolean: (probability) => uniformFloat64(generator) < probability,
    pickItem: (items) => {
      const item = items[Math.floor(uniformFloat64(generator) * items.length)]
      if (item === undefined) throw new RangeError('items must not be empty')
      return item
    },
  }
}
