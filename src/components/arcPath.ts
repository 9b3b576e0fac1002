/** Returns an SVG path for a clockwise arc about the origin. Angles are in turns from 12 o'clock. */
export function createArcPath(radius: number, startTurn: number, endTurn: number): string {
  'worklet'
  const formatPoint = (turn: number): string =>
    `${(radius * Math.sin(2 * Math.PI * turn)).toFixed(2)} ${(-radius * Math.cos(2 * Math.PI * turn)).toFixed(2)}`
  const largeArcFlag = endTurn - startTurn > 0.5 ? 1 : 0
  return `M${formatPoint(startTurn)}A${radius} ${radius} 0 ${largeArcFlag} 1 ${formatPoint(endTurn)}`
}
