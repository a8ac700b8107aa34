/** Returns "37" for a base form and "37:Alola" for any other. */
export const getSpeciesKey = (speciesId: number, form?: string): string =>
    form ? `${speciesId}:${form}` : String(speciesId)
