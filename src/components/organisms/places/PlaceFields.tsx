import { type Control, Controller } from 'react-hook-form'
import { PLACE_KIND_LABELS, listOptions } from '../../../utils/labels'
import type {
    PlaceDraft,
    PlaceFormValues,
} from '../../../utils/forms/place-form'
import ExistingPlaces from './ExistingPlaces'
import PinField from '../report/PinField'
import type { Place } from '../../../types/models'
import React from 'react'
import SegmentedControl from '../../molecules/SegmentedControl'
import TextField from '../../molecules/TextField'
import TitledGroup from '../../molecules/TitledGroup'
import { getFieldProps } from '../../../utils/forms/resolver'
import { toSingleLine } from '../../../utils/forms/single-line'

const KIND_OPTIONS = listOptions(PLACE_KIND_LABELS)

interface PlaceFieldsProps {
    control: Control<PlaceFormValues, unknown, PlaceDraft>
    /** If present, the places around the pin are offered first. */
    onPickExisting?: (place: Place) => void
}

const PlaceFields: React.FC<PlaceFieldsProps> = ({
    control,
    onPickExisting,
}) => (
    <>
        <Controller
            control={control}
            name="coordinate"
            render={state => (
                <>
                    <PinField {...getFieldProps(state)} />
                    {onPickExisting && state.field.value && (
                        <ExistingPlaces
                            coordinate={state.field.value}
                            onPick={onPickExisting}
                        />
                    )}
                </>
            )}
        />
        <Controller
            control={control}
            name="kind"
            render={({ field }) => (
                <TitledGroup title="Kind">
                    <SegmentedControl
                        label="Kind"
                        options={KIND_OPTIONS}
                        value={field.value}
                        onChange={field.onChange}
                    />
                </TitledGroup>
            )}
        />
        <Controller
            control={control}
            name="name"
            render={({ field, fieldState }) => (
                <TextField
                    ref={field.ref}
                    label="Name"
                    value={field.value}
                    error={fieldState.error?.message}
                    autoCapitalize="words"
                    autoCorrect={false}
                    enterKeyHint="done"
                    onChangeText={text => field.onChange(toSingleLine(text))}
                />
            )}
        />
    </>
)

export default PlaceFields
