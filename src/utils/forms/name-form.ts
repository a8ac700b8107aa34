import type { ParseResult } from './resolver'
import { toSingleLine } from './single-line'

const MAX_NAME_LENGTH = 60

interface NameFormValues {
    name: string
}

/** The rules for the name of a scan area or a saved route. */
export const parseNameForm = (
    values: NameFormValues,
): ParseResult<NameFormValues, NameFormValues> => {
    const name = toSingleLine(values.name).trim()
    if (name === '') return { errors: { name: 'Enter a name.' } }
    if (name.length > MAX_NAME_LENGTH)
        return {
            errors: { name: `Use ${MAX_NAME_LENGTH} characters or fewer.` },
        }
    return { output: { name } }
}

/** Returns the first of "prefix 1", "prefix 2", … that no item has. */
export const suggestName = (
    prefix: string,
    items: { name: string }[],
): string => {
    const usedNames = new Set(items.map(item => item.name))
    let suffix = 1
    while (usedNames.has(`${prefix} ${suffix}`)) suffix++
    return `${prefix} ${suffix}`
}
