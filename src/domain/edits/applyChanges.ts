/** Returns `target` with `changes` applied, or `target` itself if every value is already equal. */
export function applyChanges<Target extends object>(target: Target, changes: NoInfer<Partial<Target>>): Target {
  const keys = Object.keys(changes) as (keyof Target)[]
  return keys.every((key) => target[key] === changes[key]) ? target : { ...target, ...changes }
}
