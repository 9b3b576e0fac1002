import { convertBeatToFrame, convertFrameToBeat } from '../time'

/** Beat 0 falls on the context frame `originFrame`. */
export interface BeatGrid {
  originFrame: number
  bpm: number
}

export function getStepFrame(grid: BeatGrid, stepBeats: number, step: number): number {
  return grid.originFrame + convertBeatToFrame(step * stepBeats, grid.bpm)
}

export function getNearestStep(grid: BeatGrid, stepBeats: number, frame: number): number {
  return Math.round(convertFrameToBeat(frame - grid.originFrame, grid.bpm) / stepBeats)
}

/** Returns the first step at or after `frame`. */
export function getNextStep(grid: BeatGrid, stepBeats: number, frame: number): number {
  const step = getNearestStep(grid, stepBeats, frame)
  return getStepFrame(grid, stepBeats, step) < frame ? step + 1 : step
}
