import React from 'react'
import type { RootScreenProps } from '../../types/navigation'
import ScreenFrame from '../../components/molecules/ScreenFrame'

const AlertsScreen: React.FC<RootScreenProps<'Alerts'>> = ({ navigation }) => (
    <ScreenFrame title="Alerts" onBack={navigation.goBack} />
)

export default AlertsScreen
