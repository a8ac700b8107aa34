import Icon from '../../atoms/Icon'
import React from 'react'
import type { Spawn } from '../../../types/models'
import StatTile from '../../molecules/StatTile'
import { WEATHER_ICONS } from '../../../theme/icons'
import { getWeatherBoost } from '../../../domain/weather-boost'
import { selectWeatherByCell } from '../../../store/selectors/spawn-selectors'
import { useAppSelector } from '../../../hooks/use-app-store'
import { useAppTheme } from '../../../theme/themes'

interface BoostTileProps {
    spawn: Spawn
}

const BoostTile: React.FC<BoostTileProps> = ({ spawn }) => {
    const { palette } = useAppTheme()
    const { isBoosted, condition } = getWeatherBoost(
        spawn,
        useAppSelector(selectWeatherByCell),
    )
    if (!isBoosted && !condition) return <StatTile label="Boost" value="?" />
    return (
        <StatTile
            label={isBoosted ? 'Boosted' : 'Not boosted'}
            value={
                <Icon
                    name={WEATHER_ICONS[condition ?? 'clear']}
                    size={24}
                    color={isBoosted ? palette.accent : palette.textMuted}
                />
            }
        />
    )
}

export default BoostTile
