import {
    type Settings,
    settingsChanged,
} from '../../../store/slices/settings-slice'
import { useAppDispatch, useAppSelector } from '../../../hooks/use-app-store'
import AppText from '../../atoms/AppText'
import Card from '../../atoms/Card'
import React from 'react'
import SegmentedControl from '../../molecules/SegmentedControl'
import TitledGroup from '../../molecules/TitledGroup'
import { listOptions } from '../../../utils/labels'

const DisplaySettings: React.FC = () => {
    const dispatch = useAppDispatch()
    const settings = useAppSelector(state => state.settings)

    const renderChoice = <Field extends 'units' | 'mapStyle' | 'theme'>(
        field: Field,
        label: string,
        optionLabels: Record<Settings[Field], string>,
    ): React.ReactElement => (
        <>
            <AppText>{label}</AppText>
            <SegmentedControl
                label={label}
                options={listOptions(optionLabels)}
                value={settings[field]}
                onChange={value =>
                    dispatch(settingsChanged({ [field]: value }))
                }
            />
        </>
    )

    return (
        <TitledGroup title="Display">
            <Card>
                {renderChoice('units', 'Units', {
                    metric: 'Kilometers',
                    imperial: 'Miles',
                })}
                {renderChoice('mapStyle', 'Map style', {
                    standard: 'Standard',
                    satellite: 'Satellite',
                    hybrid: 'Hybrid',
                })}
                {renderChoice('theme', 'Theme', {
                    system: 'System',
                    dark: 'Dark',
                    light: 'Light',
                })}
            </Card>
        </TitledGroup>
    )
}

export default DisplaySettings
