import { WEATHER_COLORS, applyOpacity } from '../../../theme/colors'
import CellPolygon from './CellPolygon'
import ItemMarker from './ItemMarker'
import React from 'react'
import { WEATHER_LABELS } from '../../../utils/labels'
import { getReportAppearance } from '../../../theme/appearance'
import { selectEvaluatedAt } from '../../../store/selectors/feed-selectors'
import { selectWeather } from '../../../store/selectors/map-selectors'
import { useAppSelector } from '../../../hooks/use-app-store'
import { useCellWeather } from '../../../hooks/use-cell-weather'

/** Keeps the total of mounted markers within 150; the cells' tint still shows beyond it. */
const MAX_WEATHER_MARKER_COUNT = 8

interface WeatherLayerProps {
    /** The level-10 cells in view. */
    tokens: string[]
    onSelect: (reportId: string) => void
}

const WeatherLayer: React.FC<WeatherLayerProps> = ({ tokens, onSelect }) => {
    useCellWeather(tokens)
    const now = useAppSelector(selectEvaluatedAt)
    const reports = useAppSelector(selectWeather).filter(report =>
        tokens.includes(report.s2L10),
    )
    return (
        <>
            {reports.map(({ s2L10, condition }) => (
                <CellPolygon
                    key={s2L10}
                    token={s2L10}
                    strokeColor={WEATHER_COLORS[condition]}
                    strokeWidth={2}
                    fillColor={applyOpacity(WEATHER_COLORS[condition], 0.1)}
                />
            ))}
            {reports.slice(0, MAX_WEATHER_MARKER_COUNT).map(report => (
                <ItemMarker
                    key={report.id}
                    id={report.id}
                    lat={report.lat}
                    lon={report.lon}
                    {...getReportAppearance(report, now)}
                    label={WEATHER_LABELS[report.condition]}
                    accessibilityLabel={`${WEATHER_LABELS[report.condition]} weather`}
                    onSelect={onSelect}
                />
            ))}
        </>
    )
}

export default WeatherLayer
