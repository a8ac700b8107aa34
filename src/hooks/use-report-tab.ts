import type { Coordinate, Place, SavedReport } from '../types/models'
import {
    type PlaceDraft,
    type PlaceFormValues,
    getPlaceFormDefaults,
} from '../utils/forms/place-form'
import {
    type ReportFormValues,
    getPrefilledValues,
    getReportFormDefaults,
} from '../utils/forms/report-form'
import type { ReportParams, TabScreenProps } from '../types/navigation'
import { useEffect, useEffectEvent, useState } from 'react'
import type { ReportForm } from './use-report-form'
import type { SubmissionForm } from './use-submission-form'
import { selectPlaceById } from '../store/selectors/feed-selectors'
import { selectPosition } from '../store/slices/session-slice'
import { useAppSelector } from './use-app-store'
import { useReportDrafts } from './use-report-drafts'
import { useRuntime } from '../context/runtime-context'
import { useSuggestPlaceForm } from './use-suggest-place-form'

export type FormType = NonNullable<ReportParams['type']>

interface ReportTab {
    type: FormType
    selectType: (type: FormType) => void
    reportForm: ReportForm
    placeForm: SubmissionForm<PlaceFormValues, PlaceDraft>
    /** Discards the place draft and opens a report at the existing place. */
    pickExistingPlace: (place: Place) => void
    /** Present while a prefill waits for the player's consent to replace the open draft. */
    draftConflict?: { replaceDraft: () => void; keepDraft: () => void }
}

interface ReportTabOptions extends TabScreenProps<'Report'> {
    onReportSaved: (report: SavedReport, values: ReportFormValues) => void
    onPlaceSaved: (place: Place) => void
}

/** Selects the Report tab's form and applies each set of route params once. */
export const useReportTab = ({
    navigation,
    route: { params },
    onReportSaved,
    onPlaceSaved,
}: ReportTabOptions): ReportTab => {
    const { store, getServerTime } = useRuntime()
    const position = useAppSelector(selectPosition)
    /** Defined while the Place form is open. Without a coordinate, its pin follows the GPS fix. */
    const [placePrefill, setPlacePrefill] = useState<{
        coordinate?: Coordinate
    }>()
    const [pendingPrefill, setPendingPrefill] = useState<{
        applyPrefill: () => void
    }>()
    const { reportForm, hasDraft, openType, openValues } =
        useReportDrafts(onReportSaved)

    const placeForm: ReportTab['placeForm'] = useSuggestPlaceForm({
        onSaved: place => {
            resetPlaceForm(getPlaceFormDefaults(position))
            setPlacePrefill(undefined)
            onPlaceSaved(place)
        },
    })
    const { reset: resetPlaceForm } = placeForm.form
    const hasPlaceDraft = placeForm.form.formState.isDirty
    const placePin = placePrefill && (placePrefill.coordinate ?? position)
    useEffect(() => {
        if (!hasPlaceDraft) resetPlaceForm(getPlaceFormDefaults(placePin))
    }, [hasPlaceDraft, placePin, resetPlaceForm])

    const isSubmitting = reportForm.isSubmitting || placeForm.isSubmitting

    const selectType = (type: FormType): void => {
        if (isSubmitting) return
        if (type === 'place') {
            setPlacePrefill(
                current =>
                    current ?? {
                        coordinate: reportForm.values.coordinate ?? undefined,
                    },
            )
        } else {
            setPlacePrefill(undefined)
            openType(type)
        }
    }

    const applyParams = useEffectEvent(
        ({ type, coordinate, place, raid }: ReportParams) => {
            const raidPlace =
                raid && selectPlaceById(store.getState()).get(raid.placeId)
            const values =
                type === 'place'
                    ? undefined
                    : getPrefilledValues(
                          { type, coordinate, raid, place: place ?? raidPlace },
                          getServerTime(),
                      )
            const applyPrefill = (): void => {
                setPendingPrefill(undefined)
                setPlacePrefill(values ? undefined : { coordinate })
                if (values) openValues(values)
                else
                    resetPlaceForm(getPlaceFormDefaults(coordinate ?? position))
            }
            if (values ? hasDraft(values.type) : hasPlaceDraft) {
                selectType(values?.type ?? 'place')
                setPendingPrefill({ applyPrefill })
            } else applyPrefill()
        },
    )
    useEffect(() => {
        if (isSubmitting || !params || Object.keys(params).length === 0) return
        applyParams(params)
        navigation.replaceParams({})
    }, [params, isSubmitting, navigation])

    // An unused prefill must not misplace a later report.
    const closeUneditedForm = useEffectEvent(() => {
        if (!hasPlaceDraft) setPlacePrefill(undefined)
        if (reportForm.form.getValues('isEdited')) return
        openValues(getReportFormDefaults(reportForm.form.getValues('type')))
        openType('spawn')
    })
    useEffect(
        () => navigation.addListener('blur', () => closeUneditedForm()),
        [navigation],
    )

    return {
        type: placePrefill ? 'place' : reportForm.values.type,
        selectType,
        reportForm,
        placeForm,
        pickExistingPlace: place => {
            resetPlaceForm(getPlaceFormDefaults(position))
            navigation.setParams({ place })
        },
        draftConflict: pendingPrefill && {
            replaceDraft: pendingPrefill.applyPrefill,
            keepDraft: () => setPendingPrefill(undefined),
        },
    }
}
