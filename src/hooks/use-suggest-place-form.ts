import type {
    Coordinate,
    Place,
    PlaceKind,
    PlaceSuggestion,
} from '../types/models'
import {
    type PlaceDraft,
    type PlaceFormValues,
    getPlaceFormDefaults,
    parsePlaceForm,
} from '../utils/forms/place-form'
import { type SubmissionForm, useSubmissionForm } from './use-submission-form'
import { selectPosition } from '../store/slices/session-slice'
import { suggestPlace } from '../services/network/places'
import { useApplyPlaceUpdate } from './use-apply-place-update'
import { useMutation } from '@tanstack/react-query'
import { useRuntime } from '../context/runtime-context'

interface SuggestPlaceFormOptions {
    /** The initial pin. Defaults to the player's position. */
    coordinate?: Coordinate
    kind?: PlaceKind
    onSaved: (place: Place) => void
}

export const useSuggestPlaceForm = ({
    coordinate,
    kind,
    onSaved,
}: SuggestPlaceFormOptions): SubmissionForm<PlaceFormValues, PlaceDraft> => {
    const { api, store } = useRuntime()
    const applyPlaceUpdate = useApplyPlaceUpdate()
    const mutation = useMutation({
        mutationFn: (input: PlaceSuggestion) => suggestPlace(api, input),
        onSuccess: place => applyPlaceUpdate({ places: [place] }),
    })
    return useSubmissionForm({
        defaultValues: getPlaceFormDefaults(
            coordinate ?? selectPosition(store.getState()),
            { kind },
        ),
        parse: parsePlaceForm,
        mutation,
        onSaved,
    })
}
