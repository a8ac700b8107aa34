import { Controller, useWatch } from 'react-hook-form'
import type { Coordinate, Place } from '../../../types/models'
import React, { useEffect, useState } from 'react'
import { StackActions, useNavigation } from '@react-navigation/native'
import DiscardPrompt from '../DiscardPrompt'
import EventEndField from './EventEndField'
import NoticeBanner from '../../molecules/NoticeBanner'
import { PLACE_KIND_LABELS } from '../../../utils/labels'
import PlaceFields from './PlaceFields'
import RemovePlaceButton from './RemovePlaceButton'
import ReportLossDialog from './ReportLossDialog'
import ScreenFrame from '../../molecules/ScreenFrame'
import SubmitFooter from '../report/SubmitFooter'
import { usePlaceForm } from '../../../hooks/use-place-form'
import { useToast } from '../../../context/toast-context'

interface PlaceFormProps {
    /** The place to edit. Without it, the form adds a place at coordinate. */
    place?: Place
    coordinate?: Coordinate
}

const getSubmitLabel = (place: Place | undefined): string => {
    if (!place) return 'Add place'
    return place.isUnconfirmed ? 'Save and confirm' : 'Save'
}

const PlaceForm: React.FC<PlaceFormProps> = ({ place, coordinate }) => {
    const navigation = useNavigation()
    const showToast = useToast()
    const [isFinished, setIsFinished] = useState(false)
    const [isConfirmingKind, setIsConfirmingKind] = useState(false)
    const finishForm = (message: string): void => {
        showToast({ message })
        setIsFinished(true)
    }
    const { form, submitForm, isSubmitting, submitError } = usePlaceForm({
        place,
        coordinate,
        onSaved: () => finishForm(place ? 'Place saved.' : 'Place added.'),
    })
    const kind = useWatch({ control: form.control, name: 'kind' })
    const isKindChanged = place !== undefined && kind !== place.kind

    useEffect(() => {
        if (isFinished) navigation.goBack()
    }, [isFinished, navigation])

    const requestSubmit = async (): Promise<void> => {
        if (isKindChanged && (await form.trigger())) setIsConfirmingKind(true)
        else submitForm()
    }
    const editExistingPlace = (existingPlace: Place): void =>
        navigation.dispatch(
            StackActions.replace('PlaceForm', { place: existingPlace }),
        )

    return (
        <ScreenFrame
            title={place ? 'Edit place' : 'New place'}
            onBack={navigation.goBack}
            footer={
                <SubmitFooter
                    label={getSubmitLabel(place)}
                    icon={place ? 'check' : 'plus'}
                    isSubmitting={isSubmitting}
                    submitError={submitError}
                    onSubmit={requestSubmit}
                />
            }>
            <PlaceFields
                control={form.control}
                onPickExisting={place ? undefined : editExistingPlace}
            />
            {isKindChanged && (
                <NoticeBanner
                    icon="alert-outline"
                    message="Changing the kind removes the reports at this place."
                />
            )}
            {kind === 'stop' && (
                <Controller
                    control={form.control}
                    name="eventEnds"
                    render={({ field }) => (
                        <EventEndField
                            value={field.value}
                            onChange={field.onChange}
                        />
                    )}
                />
            )}
            {place && (
                <RemovePlaceButton
                    place={place}
                    onRemoved={() => finishForm('Place removed.')}
                />
            )}
            {place && isConfirmingKind && (
                <ReportLossDialog
                    placeId={place.id}
                    title={`Make “${place.name}” a ${PLACE_KIND_LABELS[kind].toLowerCase()}?`}
                    confirmLabel="Change kind"
                    onConfirm={() => {
                        setIsConfirmingKind(false)
                        submitForm()
                    }}
                    onCancel={() => setIsConfirmingKind(false)}
                />
            )}
            <DiscardPrompt
                hasUnsavedChanges={form.formState.isDirty && !isFinished}
            />
        </ScreenFrame>
    )
}

export default PlaceForm
