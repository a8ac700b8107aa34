import BottomSheet from '../BottomSheet'
import LayersPanel from './LayersPanel'
import LegendContent from './LegendContent'
import MapMenu from './MapMenu'
import React from 'react'

export type MapSheet = 'Menu' | 'Layers' | 'Legend'

interface MapSheetsProps {
    sheet: MapSheet
    onChange: (sheet: MapSheet | undefined) => void
}

/** One sheet with changing content, since iOS cannot present a modal while another is closing. */
const MapSheets: React.FC<MapSheetsProps> = ({ sheet, onChange }) => {
    const closeSheet = (): void => onChange(undefined)
    const openLegend = (): void => onChange('Legend')
    return (
        <BottomSheet label={sheet} title={sheet} onClose={closeSheet}>
            {sheet === 'Menu' && (
                <MapMenu onOpenLegend={openLegend} onNavigate={closeSheet} />
            )}
            {sheet === 'Layers' && <LayersPanel onOpenLegend={openLegend} />}
            {sheet === 'Legend' && <LegendContent />}
        </BottomSheet>
    )
}

export default MapSheets
