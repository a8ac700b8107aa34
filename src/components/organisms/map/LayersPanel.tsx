import { type Layers, layersChanged } from '../../../store/slices/layers-slice'
import { useAppDispatch, useAppSelector } from '../../../hooks/use-app-store'
import Card from '../../atoms/Card'
import PillButton from '../../atoms/PillButton'
import React from 'react'
import SwitchRow from '../../molecules/SwitchRow'

const LAYER_ROWS: { name: keyof Layers; label: string; description: string }[] =
    [
        {
            name: 'weather',
            label: 'Weather',
            description: 'This hour’s reported weather in each cell',
        },
        {
            name: 'grid',
            label: 'S2 grid',
            description: 'Level 15 up close, level 10 from further out',
        },
        {
            name: 'routes',
            label: 'Saved routes',
            description: 'The walks you saved in the route planner',
        },
    ]

interface LayersPanelProps {
    onOpenLegend: () => void
}

const LayersPanel: React.FC<LayersPanelProps> = ({ onOpenLegend }) => {
    const dispatch = useAppDispatch()
    const layers = useAppSelector(state => state.layers)
    return (
        <>
            <Card>
                {LAYER_ROWS.map(({ name, ...text }) => (
                    <SwitchRow
                        key={name}
                        {...text}
                        value={layers[name]}
                        onChange={isOn =>
                            dispatch(layersChanged({ [name]: isOn }))
                        }
                    />
                ))}
            </Card>
            <PillButton
                label="Legend"
                icon="map-legend"
                variant="outlined"
                onPress={onOpenLegend}
            />
        </>
    )
}

export default LayersPanel
