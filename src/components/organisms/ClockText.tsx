import AppText from '../atoms/AppText'
import React from 'react'
import { useClockValue } from '../../hooks/use-clock-value'

interface ClockTextProps extends Omit<
    React.ComponentProps<typeof AppText>,
    'children'
> {
    format: (now: number) => string
}

/** Text that follows the server's clock. A tick re-renders this component and not its parent. */
const ClockText: React.FC<ClockTextProps> = ({ format, ...textProps }) => (
    <AppText {...textProps}>{useClockValue(format)}</AppText>
)

export default ClockText
