import React, { useState } from 'react'
import ReportField, { type ReportFieldsProps } from './ReportField'
import Card from '../../atoms/Card'
import Icon from '../../atoms/Icon'
import ListRow from '../../molecules/ListRow'
import { PLACE_ICONS } from '../../../theme/icons'
import { PLACE_KIND_LABELS } from '../../../utils/labels'
import PinField from './PinField'
import PlacePickerModal from './PlacePickerModal'
import PlaceRow from '../places/PlaceRow'
import type { ReportLocation } from '../../../hooks/use-report-location'
import TitledGroup from '../../molecules/TitledGroup'

const getMissingPlaceHint = ({
    nearby: { places, query },
}: ReportLocation): string | undefined => {
    if (places?.length === 0) return 'None nearby yet. You can add one.'
    if (query.isFetching) return 'Finding the nearest…'
    return query.isError ? 'Couldn’t load nearby places.' : undefined
}

const getPlaceNote = ({
    values,
    location,
}: ReportFieldsProps['reportForm']): string | undefined => {
    if (
        !location.place ||
        location.place.id !== location.nearby.places?.[0]?.id ||
        !location.coordinate
    )
        return undefined
    return values.coordinate ? 'nearest to your pin' : 'nearest to you'
}

/** The report's place, or its pin if its type needs no place. */
const LocationField: React.FC<ReportFieldsProps> = ({ reportForm }) => {
    const { location, updateValues } = reportForm
    const { coordinate, place, placeKind } = location
    const [isPickerOpen, setIsPickerOpen] = useState(false)
    const openPicker = (): void => setIsPickerOpen(true)

    if (!placeKind)
        return (
            <ReportField
                key="coordinate"
                reportForm={reportForm}
                name="coordinate"
                render={({ error, onChange }) => (
                    <PinField
                        value={coordinate}
                        error={coordinate ? undefined : error}
                        onChange={onChange}
                        onReset={() => onChange(null)}
                    />
                )}
            />
        )
    const kindLabel = PLACE_KIND_LABELS[placeKind]
    return (
        <ReportField
            key="place"
            reportForm={reportForm}
            name="place"
            render={({ error, onChange }) => (
                <TitledGroup
                    title={kindLabel}
                    note={getPlaceNote(reportForm)}
                    error={place ? undefined : error}>
                    <Card isFlush>
                        {place ? (
                            <PlaceRow
                                place={place}
                                origin={coordinate ?? undefined}
                                onPress={openPicker}
                            />
                        ) : (
                            <ListRow
                                title={`Choose a ${kindLabel.toLowerCase()}`}
                                accessibilityLabel={`Choose a ${kindLabel.toLowerCase()}`}
                                subtitle={getMissingPlaceHint(location)}
                                leading={<Icon name={PLACE_ICONS[placeKind]} />}
                                trailing={<Icon name="chevron-right" />}
                                onPress={openPicker}
                            />
                        )}
                    </Card>
                    {isPickerOpen && (
                        <PlacePickerModal
                            kind={placeKind}
                            location={location}
                            onPick={onChange}
                            onSearchCenterChange={center =>
                                updateValues({
                                    coordinate: center,
                                    place: null,
                                })
                            }
                            onClose={() => setIsPickerOpen(false)}
                        />
                    )}
                </TitledGroup>
            )}
        />
    )
}

export default LocationField
