import type { Coordinate, Place } from '../types/models'
import {
    type PlaceDraft,
    type PlaceFormValues,
    getPlaceFormDefaults,
    parsePlaceForm,
} from '../utils/forms/place-form'
import { type SubmissionForm, useSubmissionForm } from './use-submission-form'
import { buildPlacePatch, buildPlaceUpdate } from '../domain/place-edits'
import { createPlace, updatePlace } from '../services/network/places'
import { getErrorResponse } from '../utils/api-errors'
import { useApplyPlaceUpdate } from './use-apply-place-update'
import { useMutation } from '@tanstack/react-query'
import { useRuntime } from '../context/runtime-context'

interface PlaceFormOptions {
    /** The place to edit. Without it, the form adds a place at coordinate. */
    place?: Place
    coordinate?: Coordinate
    onSaved: (place: Place) => void
}

/** A moderator's form for a place. */
export const usePlaceForm = ({
    place,
    coordinate,
    onSaved,
}: PlaceFormOptions): SubmissionForm<PlaceFormValues, PlaceDraft> => {
    const { api, store } = useRuntime()
    const applyPlaceUpdate = useApplyPlaceUpdate()
    const mutation = useMutation({
        mutationFn: (input: PlaceDraft & { id: string }) =>
            place
                ? updatePlace(api, place.id, buildPlacePatch(place, input))
                : createPlace(api, input),
        onSuccess: savedPlace =>
            applyPlaceUpdate(
                buildPlaceUpdate(store.getState().feed, savedPlace),
            ),
        onError: error => {
            if (place && getErrorResponse(error)?.code === 'place_not_found')
                applyPlaceUpdate({ staleIds: [place.id] })
        },
    })
    return useSubmissionForm({
        defaultValues: getPlaceFormDefaults(place ?? coordinate, place),
        parse: parsePlaceForm,
        mutation,
        onSaved,
    })
}
