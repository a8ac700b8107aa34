import {
    selectIsScanningMapCenter,
    selectScanShape,
} from '../../store/selectors/scan-selectors'
import { useIsScanning, useScan } from '../../hooks/use-scan'
import PillButton from '../atoms/PillButton'
import React from 'react'
import { selectActiveArea } from '../../store/slices/areas-slice'
import { selectIsOnline } from '../../store/slices/session-slice'
import { useAppSelector } from '../../hooks/use-app-store'
import { useScanCooldown } from '../../hooks/use-scan-cooldown'

type ScanButtonProps = Pick<
    React.ComponentProps<typeof PillButton>,
    'style'
> & {
    /** Replaces "Scan now" while a scan covers the Map's center. */
    mapCenterLabel?: string
}

const ScanButton: React.FC<ScanButtonProps> = ({ mapCenterLabel, style }) => {
    const startScan = useScan()
    const isScanning = useIsScanning()
    const cooldownSeconds = useScanCooldown()
    const canScan = useAppSelector(
        state => selectIsOnline(state) && selectScanShape(state) !== undefined,
    )
    const isAtMapCenter = useAppSelector(
        state => !selectActiveArea(state) && selectIsScanningMapCenter(state),
    )

    if (isScanning)
        return (
            <PillButton
                label="Scanning…"
                isLoading
                onPress={startScan}
                style={style}
            />
        )
    if (cooldownSeconds > 0)
        return (
            <PillButton
                label={`Scan in ${cooldownSeconds}s`}
                icon="timer-sand"
                isDisabled
                onPress={startScan}
                style={style}
            />
        )
    return (
        <PillButton
            label={(isAtMapCenter && mapCenterLabel) || 'Scan now'}
            icon="radar"
            isDisabled={!canScan}
            onPress={startScan}
            style={style}
        />
    )
}

export default ScanButton
