import React from 'react'
import type { RootScreenProps } from '../../types/navigation'
import ScreenFrame from '../../components/molecules/ScreenFrame'

const SettingsScreen: React.FC<RootScreenProps<'Settings'>> = ({
    navigation,
}) => <ScreenFrame title="Settings" onBack={navigation.goBack} />

export default SettingsScreen
