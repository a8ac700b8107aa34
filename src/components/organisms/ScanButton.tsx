import { useIsScanning, useScan } from '../../hooks/use-scan'
import PillButton from '../atoms/PillButton'
import React from 'react'
import { selectIsOnline } from '../../store/slices/session-slice'
import { selectScanShape } from '../../store/selectors/scan-selectors'
import { useAppSelector } from '../../hooks/use-app-store'
import { useScanCooldown } from '../../hooks/use-scan-cooldown'

type ScanButtonProps = Partial<
    Pick<React.ComponentProps<typeof PillButton>, 'label' | 'style'>
>

const ScanButton: React.FC<ScanButtonProps> = ({
    label = 'Scan now',
    style,
}) => {
    const startScan = useScan()
    const isScanning = useIsScanning()
    const cooldownSeconds = useScanCooldown()
    const canScan = useAppSelector(
        state => selectIsOnline(state) && selectScanShape(state) !== undefined,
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
            label={label}
            icon="radar"
            isDisabled={!canScan}
            onPress={startScan}
            style={style}
        />
    )
}

export default ScanButton
