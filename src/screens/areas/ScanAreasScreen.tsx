import AppText from '../../components/atoms/AppText'
import React from 'react'
import ScreenFrame from '../../components/molecules/ScreenFrame'

const ScanAreasScreen: React.FC = () => (
    <ScreenFrame title="Scan areas">
        <AppText color="textMuted">
            Scans and alerts use the active area.
        </AppText>
    </ScreenFrame>
)

export default ScanAreasScreen
