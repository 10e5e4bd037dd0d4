/** The entries of `values` that differ from `initialValues`, so that concurrent edits both apply. */
export function pickChangedFields<Values extends object>(
  values: Values,
  initialValues: NoInfer<Values>,
): Partial<Values> {
  const names = Object.keys(values) as (keyof Values)[]
  const changedEntries = names
    .filter((name) => JSON.stringify(values[name]) !== JSON.stringify(initialValues[name]))
    .map((name) => [name, values[name]])
  return Object.fromEntries(changedEntries)
}
