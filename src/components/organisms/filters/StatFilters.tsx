import { MAX_LEVEL, MIN_LEVEL } from '../../../domain/cp-multipliers'
import Card from '../../atoms/Card'
import { IV_PERCENTS } from '../../../domain/combat-power'
import React from 'react'
import SliderField from '../../molecules/SliderField'
import SteppedSliderField from '../../molecules/SteppedSliderField'
import { useFilters } from '../../../hooks/use-filters'

const StatFilters: React.FC = () => {
    const {
        filters: { minIv, minLevel },
        changeFilters,
    } = useFilters()
    return (
        <Card>
            <SteppedSliderField
                label="Minimum IV"
                valueText={minIv > 0 ? `${minIv}%` : 'Any'}
                value={minIv}
                steps={IV_PERCENTS}
                onChange={value => changeFilters({ minIv: value })}
            />
            <SliderField
                label="Minimum level"
                valueText={minLevel > MIN_LEVEL ? String(minLevel) : 'Any'}
                value={minLevel}
                minimum={MIN_LEVEL}
                maximum={MAX_LEVEL}
                onChange={value => changeFilters({ minLevel: value })}
            />
        </Card>
    )
}

export default StatFilters
