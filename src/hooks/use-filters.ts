import { filtersChanged, selectFilters } from '../store/slices/filters-slice'
import { useAppDispatch, useAppSelector } from './use-app-store'
import type { FilterSet } from '../types/filters'

type ListField = {
    [Field in keyof FilterSet]: FilterSet[Field] extends string[]
        ? Field
        : never
}[keyof FilterSet]

interface FilterControls {
    filters: FilterSet
    changeFilters: (changes: Partial<FilterSet>) => void
    /** Adds value to the list in field, or removes it if it is present. */
    toggleSelection: <Field extends ListField>(
        field: Field,
        value: FilterSet[Field][number],
    ) => void
}

export const useFilters = (): FilterControls => {
    const dispatch = useAppDispatch()
    const filters = useAppSelector(selectFilters)
    return {
        filters,
        changeFilters: changes => dispatch(filtersChanged(changes)),
        toggleSelection: (field, value) => {
            const selection: string[] = filters[field]
            dispatch(
                filtersChanged({
                    [field]: selection.includes(value)
                        ? selection.filter(other => other !== value)
                        : [...selection, value],
                }),
            )
        },
    }
}
