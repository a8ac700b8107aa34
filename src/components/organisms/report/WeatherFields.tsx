import ReportField, { type ReportFieldsProps } from './ReportField'
import { WEATHER_LABELS, listOptions } from '../../../utils/labels'
import AppText from '../../atoms/AppText'
import OptionGrid from '../../molecules/OptionGrid'
import React from 'react'
import TitledGroup from '../../molecules/TitledGroup'
import { WEATHER_ICONS } from '../../../theme/icons'

const WEATHER_OPTIONS = listOptions(WEATHER_LABELS).map(option => ({
    ...option,
    icon: WEATHER_ICONS[option.value],
}))

const WeatherFields: React.FC<ReportFieldsProps> = ({ reportForm }) => (
    <>
        <ReportField
            reportForm={reportForm}
            name="condition"
            render={({ error, ...field }) => (
                <TitledGroup title="Weather in the game" error={error}>
                    <OptionGrid
                        label="Weather in the game"
                        options={WEATHER_OPTIONS}
                        {...field}
                    />
                </TitledGroup>
            )}
        />
        <AppText variant="secondary" color="textMuted">
            It applies to the whole weather area around the pin until the game’s
            next hourly change. Your exact spot isn’t kept.
        </AppText>
    </>
)

export default WeatherFields
